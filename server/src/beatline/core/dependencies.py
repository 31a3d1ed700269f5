"""FastAPI dependencies for the objects that live as long as the process.

They are coroutines because FastAPI runs a plain function in a worker thread.
"""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from beatline.core.database import Database
from beatline.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.state.database
    return database


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
