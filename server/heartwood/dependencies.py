"""Dependencies that give a route the objects built by `create_app`.

They are `async` so that FastAPI resolves them without a worker thread.
"""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from heartwood.rate_limit import RateLimiter
from heartwood.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter


SettingsDep = Annotated[Settings, Depends(get_settings)]
EngineDep = Annotated[AsyncEngine, Depends(get_engine)]
