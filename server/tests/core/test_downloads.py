from beatline.core.downloads import build_download_response


def test_file_name_loses_separators_quotes_and_line_breaks():
    response = build_download_response(b"", '../Gate "A"\r\nnorth', "pdf")

    assert response.headers["Content-Disposition"] == (
        "attachment; filename=\"Gate-A-north.pdf\"; filename*=UTF-8''Gate-A-north.pdf"
    )


def test_file_name_keeps_non_latin_letters():
    response = build_download_response(b"", "Kapı", "csv")

    assert response.headers["Content-Disposition"].endswith("UTF-8''Kap%C4%B1.csv")
