import unicodedata

import pytest

from tests.support.imports import HEADER_LINE, build_csv, preview_profiles, read_file_error

TEXT = f"{HEADER_LINE}\n0042,Zoë Çelik,Officer,Gate\nG-7,राहुल,Driver,Yard\n"
EXPECTED_PROFILES = [["0042", "Zoë Çelik", "Officer", "Gate"], ["G-7", "राहुल", "Driver", "Yard"]]

TEXT_VARIANTS = {
    "clean": TEXT,
    "semicolons": TEXT.replace(",", ";"),
    "tabs": TEXT.replace(",", "\t"),
    "byte order mark": f"\ufeff{TEXT}",
    "CRLF": TEXT.replace("\n", "\r\n"),
    "CR": TEXT.replace("\n", "\r"),
    "title": f'"Night" staff, by name\n\n{TEXT.replace(",", ";")}',
    "empty rows": TEXT.replace("\n", "\n\n,,,\n"),
    "padded cells": TEXT.replace(",", " ,\xa0"),
    "control characters": TEXT.replace("Çelik", "Çelik\x00").replace("G-7", "\u200bG-7"),
    "upper-case header": TEXT.replace(HEADER_LINE, HEADER_LINE.upper().replace(" ", "_")),
    "unknown column": TEXT.replace("\n", ",Notes\n"),
    "repeated header": TEXT.replace("G-7", f"{HEADER_LINE}\nG-7"),
    "decomposed accents": unicodedata.normalize("NFD", TEXT),
    "reversed columns": "\n".join(",".join(line.split(",")[::-1]) for line in TEXT.splitlines()),
}

INVALID_FILES = {
    "Windows-1252": (f"{HEADER_LINE}\n1,Zoë,Officer,Gate".encode("cp1252"), "“CSV UTF-8”"),
    "UTF-16": (TEXT.encode("utf-16"), "“CSV UTF-8”"),
    "empty": (b"", "The file is empty."),
    "header only": (build_csv(), "no employees"),
    "no header": (b"1,Ines,Officer,Gate", "no header row"),
    "missing column": (b"Staff\nEmployee ID;Name;Job title", "row 2 also needs “Department”"),
    "repeated column": (build_csv(header=f"{HEADER_LINE},NAME"), "“Name” twice"),
    "unclosed quote": (build_csv('1,Ines,Officer,"Gate', "2,Jo,Officer,Gate"), "Row 2 cannot"),
}


@pytest.mark.parametrize("variant_name", TEXT_VARIANTS)
def test_variant_gives_the_same_rows(admin_client, variant_name):
    content = TEXT_VARIANTS[variant_name].encode()

    assert preview_profiles(admin_client, content) == EXPECTED_PROFILES


def test_quoted_cell_keeps_its_delimiter(admin_client):
    [profile] = preview_profiles(admin_client, build_csv('1, "Vale, Ines",Officer,Gate'))

    assert profile == ["1", "Vale, Ines", "Officer", "Gate"]


@pytest.mark.parametrize("file_name", INVALID_FILES)
def test_file_error_names_its_cause(admin_client, file_name):
    content, expected_text = INVALID_FILES[file_name]

    assert expected_text in read_file_error(admin_client, content)
