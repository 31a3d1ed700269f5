"""Reads the PDFs that the server renders."""

from pypdfium2 import PdfDocument
from zxingcpp import read_barcodes


def read_pdf_pages(content):
    """Return the text of each page, with each run of white space reduced to one space."""
    with PdfDocument(content) as document:
        return [" ".join(page.get_textpage().get_text_bounded().split()) for page in document]


def read_pdf_text(content):
    return " ".join(read_pdf_pages(content))


def read_qr_codes(content):
    """Decode the QR codes on the rendered pages, as a camera would."""
    with PdfDocument(content) as document:
        images = [page.render(scale=1.5).to_pil() for page in document]
    return [code.text for image in images for code in read_barcodes(image)]
