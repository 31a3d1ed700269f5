"""Builds and uploads employee import files."""

from io import BytesIO

from openpyxl import Workbook

from tests.support.clients import read_json

HEADER = ["Employee ID", "Name", "Job title", "Department"]
HEADER_LINE = ",".join(HEADER)


def build_csv(*lines, header=HEADER_LINE):
    return "\n".join([header, *lines]).encode()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def post_import(client, content, **params):
    return client.post("/users/import", params=params, files={"file": ("employees", content)})


def preview_import(client, content):
    return read_json(post_import(client, content, dryRun=True))


def preview_profiles(client, content):
    result = preview_import(client, content)
    assert result["errors"] == []
    fields = ("employeeId", "name", "jobTitle", "department")
    return [[row[field] for field in fields] for row in result["rows"]]


def read_file_error(client, content):
    error = read_json(post_import(client, content), 422)
    assert error["code"] == "invalid_import_file"
    return error["message"]
