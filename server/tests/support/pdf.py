"""Reads the PDFs that the server renders."""

from pypdfium2 import PdfDocument


def read_pdf_pages(content):
    """Return the text of each page, with each run of white space reduced to one space."""
    with PdfDocument(content) as document:
        return [" ".join(page.get_textpage().get_text_bounded().split()) for page in document]


def read_pdf_text(content):
    return " ".join(read_pdf_pages(content))
