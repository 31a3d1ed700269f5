from tests.support.clients import receive_message
from tests.support.imports import build_csv, post_import


def test_import_reports_its_progress_on_the_live_socket(admin_client):
    content = build_csv(*(f"G-{index},Ines Vale,Officer,Gate" for index in range(50)))
    with admin_client.connect_live_socket() as websocket:
        receive_message(websocket, "heartbeat")

        post_import(admin_client, content)

        messages = [receive_message(websocket, "importProgress") for _ in range(2)]
    assert [message["processedRowCount"] for message in messages] == [25, 50]
