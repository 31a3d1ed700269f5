import secrets

import pytest
from websockets.exceptions import ConnectionClosed

from beatline.core.schemas import Schema
from beatline.live import broadcaster
from tests.support.clients import receive_message

# Together they exceed what the kernel buffers for a socket that is not read.
MESSAGE_COUNT = 400
MESSAGE_SIZE_BYTES = 60_000


class PaddingMessage(Schema):
    type: str = "padding"
    index: int
    content: str = secrets.token_urlsafe(MESSAGE_SIZE_BYTES)


@pytest.fixture
def stalled_socket(admin_client, monkeypatch):
    monkeypatch.setattr(broadcaster, "MAX_BUFFERED_MESSAGES", 10)
    with admin_client.connect_live_socket() as websocket:
        yield websocket
        websocket.close_socket()


def relay_messages(database, admin_client):
    """Publish each message once a reading socket has received the previous one."""
    received_indexes = []
    with admin_client.connect_live_socket() as websocket:
        for index in range(MESSAGE_COUNT):
            with database.begin_transaction(admin_client.company.id) as session:
                session.queue_message(PaddingMessage(index=index))
            received_indexes.append(receive_message(websocket, "padding")["index"])
    return received_indexes


def test_stalled_socket_does_not_block_another(database, admin_client, stalled_socket):
    assert relay_messages(database, admin_client) == list(range(MESSAGE_COUNT))


def test_stalled_socket_is_told_to_reconnect(database, admin_client, stalled_socket):
    relay_messages(database, admin_client)

    with pytest.raises(ConnectionClosed, match="1013"):
        receive_message(stalled_socket, "alert")
