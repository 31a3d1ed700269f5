from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from beatline.accounts.user_import.schemas import ImportProgressMessage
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


class LiveSummaryResponse(Schema):
    missed_today_count: int
    """Missed assignments that are dated today in the company's time zone."""
    open_alert_count: int
    server_time: datetime
    """Lets a client whose clock is wrong compute the age of a fix."""


class SetupProgressResponse(Schema):
    has_site: bool
    has_checkpoint: bool
    has_route: bool
    has_staff: bool
    has_assignment: bool
    has_shift: bool


class HeartbeatMessage(Schema):
    """Sent on connection and every 15 s, so that a client can detect a dead socket."""

    type: Literal["heartbeat"] = "heartbeat"


class LiveMessage(
    RootModel[
        Annotated[
            PositionMessage
            | AlertMessage
            | ChangeMessage
            | ImportProgressMessage
            | HeartbeatMessage,
            Field(discriminator="type"),
        ]
    ]
):
    """One text frame of the WebSocket at /live."""
