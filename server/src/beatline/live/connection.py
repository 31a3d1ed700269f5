"""Serves one admin's WebSocket."""

from collections.abc import AsyncIterable
from contextlib import suppress

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import OperationalError

from beatline.accounts.caller import Caller
from beatline.accounts.dependencies import authenticate_caller, authorize_admin
from beatline.core.errors import ApiError
from beatline.core.publishing import ChangeMessage
from beatline.live.broadcaster import Broadcaster
from beatline.live.schemas import HeartbeatMessage

HEARTBEAT_INTERVAL_S = 15
HEARTBEAT_PAYLOAD = HeartbeatMessage().model_dump_json(by_alias=True)
# Published by every change that can end an admin's access.
USERS_CHANGED_PAYLOAD = ChangeMessage(resources=["users"]).model_dump_json(by_alias=True)


class MessagesMissedError(Exception):
    """The client must reconnect and reload its data."""


async def reauthorize_admin(websocket: WebSocket) -> None:
    await authorize_admin(await authenticate_caller(websocket))


async def forward_messages(websocket: WebSocket, payloads: AsyncIterable[str]) -> None:
    async for payload in payloads:
        if payload == USERS_CHANGED_PAYLOAD:
            await reauthorize_admin(websocket)
        await websocket.send_text(payload)
    raise MessagesMissedError


async def send_heartbeats(websocket: WebSocket) -> None:
    while True:
        await reauthorize_admin(websocket)
        await websocket.send_text(HEARTBEAT_PAYLOAD)
        await anyio.sleep(HEARTBEAT_INTERVAL_S)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def close_socket(websocket: WebSocket, code: int) -> None:
    # Starlette raises RuntimeError when the client has closed the socket first.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code)


async def serve_socket(websocket: WebSocket, caller: Caller, broadcaster: Broadcaster) -> None:
    if not await broadcaster.wait_until_connected():
        await websocket.accept()
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
        return

    with broadcaster.subscribe_to_company(caller.company.id) as payloads:
        await websocket.accept()
        try:
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(forward_messages, websocket, payloads)
                task_group.start_soon(send_heartbeats, websocket)
                task_group.start_soon(wait_for_disconnect, websocket)
        except* WebSocketDisconnect:
            pass
        except* ApiError:
            await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
        except* (MessagesMissedError, OperationalError):
            await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
