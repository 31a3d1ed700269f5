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
