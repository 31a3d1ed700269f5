from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from beatline.core.dependencies import AppDatabase
from beatline.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def check_health(database: AppDatabase) -> HealthResponse:
    """Answer 200 while the database answers, and 503 otherwise."""
    with database.engine.connect() as connection:
        connection.execute(select(1))
    return HealthResponse()
