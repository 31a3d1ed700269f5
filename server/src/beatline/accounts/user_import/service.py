"""Creates all users of an import file, or none."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from beatline.accounts.caller import Caller
from beatline.accounts.passwords import generate_temporary_password
from beatline.accounts.schemas import UserCreate
from beatline.accounts.user_import.duplicates import reject_duplicates
from beatline.accounts.user_import.schemas import ImportProgressMessage, ImportResult
from beatline.accounts.user_import.tables import MAX_IMPORT_SIZE_BYTES, Table
from beatline.accounts.user_import.text_reader import read_text_table
from beatline.accounts.user_import.validation import validate_table
from beatline.accounts.users import add_user, hash_temporary_password, lock_company
from beatline.core.errors import ApiError
from beatline.core.sizes import format_size

ZIP_SIGNATURE = b"PK\x03\x04"
HASHING_THREAD_COUNT = 4
PROGRESS_INTERVAL_ROWS = 25


def read_table(content: bytes) -> Table:
    if len(content) > MAX_IMPORT_SIZE_BYTES:
        max_size = format_size(MAX_IMPORT_SIZE_BYTES)
        message = f"file must be at most {max_size}, got {len(content)} bytes"
        raise ApiError(413, "payload_too_large", message)
    if content.startswith(ZIP_SIGNATURE):
        # Imported here because few API processes need openpyxl, which takes 8 MB.
        from beatline.accounts.user_import.workbook_reader import read_workbook_table

        return read_workbook_table(content)
    return read_text_table(content)


def preview_import(caller: Caller, content: bytes) -> ImportResult:
    result = validate_table(read_table(content))
    with caller.begin_transaction() as session:
        return reject_duplicates(session, result)


def hash_passwords(caller: Caller, passwords: list[str]) -> list[str]:
    """Hash in parallel, and report the progress on the company's live sockets."""
    password_hashes = []
    with ThreadPoolExecutor(HASHING_THREAD_COUNT) as executor:
        for password_hash in executor.map(hash_temporary_password, passwords):
            password_hashes.append(password_hash)
            if len(password_hashes) % PROGRESS_INTERVAL_ROWS == 0:
                message = ImportProgressMessage(
                    admin_id=caller.user.id, processed_row_count=len(password_hashes)
                )
                caller.database.publish_message(caller.company.id, message)
    return password_hashes


def import_users(caller: Caller, content: bytes) -> ImportResult:
    result = preview_import(caller, content)
    if result.errors:
        return result

    # Hashing is the slow step, so it runs before the company is locked. bcrypt releases the GIL.
    passwords = [generate_temporary_password() for _ in result.rows]
    password_hashes = hash_passwords(caller, passwords)

    with caller.begin_transaction() as session:
        lock_company(session)
        result = reject_duplicates(session, result)
        if result.errors:
            return result
        for row, password, password_hash in zip(
            result.rows, passwords, password_hashes, strict=True
        ):
            add_user(session, UserCreate(id=uuid4(), **row.model_dump()), password_hash)
            row.temporary_password = password
        return result
