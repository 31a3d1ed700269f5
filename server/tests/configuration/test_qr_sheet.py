from tests.support.builders import build_checkpoint, get_past_time
from tests.support.captures import post_visit
from tests.support.clients import read_error
from tests.support.pdf import read_pdf_text, read_qr_codes


def test_printed_code_gives_a_valid_visit(admin_client, staff_client, patrol, checkpoints):
    checkpoint = checkpoints[0]
    sheet = admin_client.get("/checkpoints/qr-codes", params={"checkpointId": checkpoint["id"]})
    [qr_token] = read_qr_codes(sheet.content)

    visit = post_visit(staff_client, patrol, checkpoint, get_past_time(minutes=1), qrToken=qr_token)

    assert visit.json()["valid"] is True


def test_sheet_holds_every_unarchived_checkpoint(admin_client):
    archived_checkpoint, *checkpoints = [
        admin_client.create_record("/checkpoints", build_checkpoint(index)) for index in range(8)
    ]
    admin_client.delete(f"/checkpoints/{archived_checkpoint['id']}")

    qr_tokens = read_qr_codes(admin_client.get("/checkpoints/qr-codes").content)

    assert sorted(qr_tokens) == sorted(checkpoint["qrToken"] for checkpoint in checkpoints)


def test_label_shows_the_name_as_text(admin_client):
    admin_client.create_record("/checkpoints", build_checkpoint(name="#Gate *2* [east]"))

    assert "#Gate *2* [east]" in read_pdf_text(admin_client.get("/checkpoints/qr-codes").content)


def test_company_without_checkpoints_gets_no_sheet(admin_client):
    assert read_error(admin_client.get("/checkpoints/qr-codes")) == (404, "not_found")
