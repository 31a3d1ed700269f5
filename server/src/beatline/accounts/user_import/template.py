"""The empty workbook that an admin fills in."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from beatline.accounts.user_import.tables import Column

COLUMN_WIDTH_CHARACTERS = 24


def render_template() -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Employees"
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(Column, start=1):
        sheet.cell(1, column_number, column.value).font = Font(bold=True)
        dimensions = sheet.column_dimensions[get_column_letter(column_number)]
        dimensions.width = COLUMN_WIDTH_CHARACTERS
        # A text cell keeps the leading zeros and plus sign of what is typed into it.
        dimensions.number_format = FORMAT_TEXT
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
