from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from beatline.alerts.schemas import AlertMessage
from beatline.attendance.schemas import ShiftSummary
from beatline.core.publishing import ChangeMessage
from beatline.core.schemas import Schema
from beatline.patrols.schemas import PatrolSummary
from beatline.tracking.schemas import LivePosition, PositionMessage


class LiveStaffResponse(LivePosition):
    name: str
    employee_id: str
    phone_work: str | None
    shift: ShiftSummary
    patrol_id: UUID | None
    patrol: PatrolSummary | None


class HeartbeatMessage(Schema):
    """Sent on connection and every 15 s, so that a client can detect a dead socket."""

    type: Literal["heartbeat"] = "heartbeat"


class LiveMessage(
    RootModel[
        Annotated[
            PositionMessage | AlertMessage | ChangeMessage | HeartbeatMessage,
            Field(discriminator="type"),
        ]
    ]
):
    """One text frame of the WebSocket at /live."""
