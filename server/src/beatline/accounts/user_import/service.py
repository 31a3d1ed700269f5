"""Creates all users of an import file, or none."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from beatline.accounts.caller import Caller
from beatline.accounts.passwords import generate_temporary_password
from beatline.accounts.schemas import UserCreate
from beatline.accounts.user_import.duplicates import reject_duplicates
from beatline.accounts.user_import.schemas import ImportResult
from beatline.accounts.user_import.tables import MAX_IMPORT_SIZE_BYTES, MAX_IMPORT_SIZE_MB, Table
from beatline.accounts.user_import.text_reader import read_text_table
from beatline.accounts.user_import.validation import validate_table
from beatline.accounts.user_import.workbook_reader import ZIP_SIGNATURE, read_workbook_table
from beatline.accounts.users import add_user, hash_temporary_password, lock_company
from beatline.core.errors import ApiError

HASHING_THREAD_COUNT = 4


def read_table(content: bytes) -> Table:
    if len(content) > MAX_IMPORT_SIZE_BYTES:
        message = f"file must be at most {MAX_IMPORT_SIZE_MB} MB, got {len(content)} bytes"
        raise ApiError(413, "payload_too_large", message)
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_table(content)
    return read_text_table(content)


def preview_import(caller: Caller, content: bytes) -> ImportResult:
    result = validate_table(read_table(content))
    with caller.begin_transaction() as session:
        return reject_duplicates(session, result)


def import_users(caller: Caller, content: bytes) -> ImportResult:
    result = preview_import(caller, content)
    if result.errors:
        return result

    # Hashing is the slow step, so it runs before the company is locked. bcrypt releases the GIL.
    passwords = [generate_temporary_password() for _ in result.rows]
    with ThreadPoolExecutor(HASHING_THREAD_COUNT) as executor:
        password_hashes = list(executor.map(hash_temporary_password, passwords))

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
