from beatline.core.downloads import build_download_response
from beatline.core.pdf.renderer import render_pdf
from tests.support.pdf import read_pdf_text

TEMPLATE = """
#import "page.typ": apply-page-layout, data
#show: apply-page-layout
#data.text
"""


def test_markup_in_pdf_data_stays_literal(tmp_path):
    template_path = tmp_path / "template.typ"
    template_path.write_text(TEMPLATE)
    markup = '#panic("x") *bold* $x$ <label> // comment'

    content = render_pdf(template_path, {"text": markup})

    assert markup in read_pdf_text(content)


def test_file_name_loses_separators_quotes_and_line_breaks():
    response = build_download_response(b"", '../Gate "A"\r\nnorth', "pdf")

    assert response.headers["Content-Disposition"] == (
        "attachment; filename=\"Gate-A-north.pdf\"; filename*=UTF-8''Gate-A-north.pdf"
    )


def test_file_name_keeps_non_latin_letters():
    response = build_download_response(b"", "Kapı", "csv")

    assert response.headers["Content-Disposition"].endswith("UTF-8''Kap%C4%B1.csv")
