from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import load_workbook

from tests.support.imports import (
    HEADER,
    build_workbook,
    preview_import,
    preview_profiles,
    read_file_error,
    save_workbook,
)

PROFILE = ["G-7", "Zoë Çelik", "Officer", "Gate"]


def replace_in_sheet_xml(old_bytes, new_bytes):
    """Return a valid workbook of one employee, with its sheet's XML edited."""
    content = save_workbook(build_workbook(HEADER, PROFILE))
    buffer = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            entry = source.read(name)
            if name == "xl/worksheets/sheet1.xml":
                assert old_bytes in entry
                entry = entry.replace(old_bytes, new_bytes)
            target.writestr(name, entry)
    return buffer.getvalue()


def test_filled_template_is_imported(admin_client):
    workbook = load_workbook(BytesIO(admin_client.get("/users/import/template").content))
    workbook.active.append(PROFILE)

    assert preview_profiles(admin_client, save_workbook(workbook)) == [PROFILE]


@pytest.mark.parametrize(
    ("value", "number_format", "expected_id"),
    [
        (42, "00000", "00042"),
        (123456, "000", "123456"),
        (42, '"G-"0000', "G-0042"),
        (42, r"00\-000", "00-042"),
        (42.0, "General", "42"),
        ("00042", "@", "00042"),
    ],
)
def test_employee_id_is_read_as_displayed(admin_client, value, number_format, expected_id):
    workbook = build_workbook(HEADER, [value, *PROFILE[1:]])
    workbook.active["A2"].number_format = number_format

    [profile] = preview_profiles(admin_client, save_workbook(workbook))

    assert profile[0] == expected_id


def test_row_number_counts_title_and_empty_rows(admin_client):
    workbook = build_workbook(["Night staff"], [], HEADER, [], PROFILE)

    assert preview_import(admin_client, save_workbook(workbook))["rows"][0]["rowNumber"] == 5


def test_note_beside_the_table_is_ignored(admin_client):
    workbook = build_workbook(HEADER, [*PROFILE, None, "starts in May"])

    assert preview_profiles(admin_client, save_workbook(workbook)) == [PROFILE]


def test_cover_and_hidden_sheets_are_ignored(admin_client):
    workbook = build_workbook(HEADER, PROFILE)
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"
    workbook.create_sheet("Cover", 0).append(["Staff list"])

    assert preview_profiles(admin_client, save_workbook(workbook)) == [PROFILE]


def test_two_sheets_of_employees_are_rejected(admin_client):
    workbook = build_workbook(HEADER, PROFILE)
    workbook.copy_worksheet(workbook.active).title = "Leavers"

    assert "“Sheet”, “Leavers”" in read_file_error(admin_client, save_workbook(workbook))


def test_rows_outside_the_declared_range_are_read(admin_client):
    content = replace_in_sheet_xml(b'ref="A1:D2"', b'ref="A1:A1"')

    assert preview_profiles(admin_client, content) == [PROFILE]


def test_truncated_workbook_is_rejected(admin_client):
    content = save_workbook(build_workbook(HEADER, PROFILE))[:1000]

    assert "damaged" in read_file_error(admin_client, content)


def test_workbook_that_expands_past_the_limit_is_rejected(admin_client):
    content = replace_in_sheet_xml(b"<sheetData>", b"<sheetData>" + b" " * 27_000_000)

    assert "too much data" in read_file_error(admin_client, content)


def test_huge_row_number_is_rejected(admin_client):
    content = replace_in_sheet_xml(b'<row r="2"', b'<row r="2000000000"')

    assert "too much data" in read_file_error(admin_client, content)


def test_xml_entity_declaration_is_rejected(admin_client):
    content = replace_in_sheet_xml(b"<worksheet", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet')

    assert "damaged" in read_file_error(admin_client, content)
