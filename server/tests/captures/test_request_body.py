import asyncio

import pytest
from fastapi import Request

from beatline.captures.router import read_body
from beatline.core.errors import ApiError


def test_disconnect_before_the_body_ends_is_a_client_error():
    messages = [
        {"type": "http.request", "body": b'{"points": [', "more_body": True},
        {"type": "http.disconnect"},
    ]

    async def receive_message():
        return messages.pop(0)

    with pytest.raises(ApiError) as raised:
        asyncio.run(read_body(Request({"type": "http"}, receive_message)))

    assert (raised.value.status_code, raised.value.code) == (400, "bad_request")
