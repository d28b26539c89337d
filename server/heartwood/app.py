"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from heartwood.account.router import router as account_router
from heartwood.auth.google import TokenVerifier
from heartwood.auth.router import session_router, sign_in_router
from heartwood.database import create_api_engine
from heartwood.error_logging import ErrorLoggingMiddleware
from heartwood.errors import ErrorResponse, register_error_handlers
from heartwood.health.router import router as health_router
from heartwood.live.notifications import ChangeListener
from heartwood.live.router import router as live_router
from heartwood.media.router import router as media_router
from heartwood.rate_limit import RateLimiter
from heartwood.settings import Settings
from heartwood.sync.push_locks import PushLocks
from heartwood.sync.router import router as sync_router


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    listener_task = asyncio.create_task(app.state.change_listener.listen_until_cancelled())
    yield
    listener_task.cancel()
    with suppress(asyncio.CancelledError):
        await listener_task
    await app.state.engine.dispose()


def create_app(settings: Settings, token_verifier: TokenVerifier) -> FastAPI:
    app = FastAPI(
        title="Heartwood",
        version="1.0.0",
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        telemetry={"auto_configure": False},
    )
    app.state.settings = settings
    app.state.token_verifier = token_verifier
    app.state.engine = create_api_engine(settings.database_url)
    app.state.change_listener = ChangeListener(settings.database_url)
    app.state.rate_limiter = RateLimiter()
    app.state.push_locks = PushLocks()

    app.add_middleware(ErrorLoggingMiddleware)
    register_error_handlers(app)
    app.include_router(health_router)
    app.include_router(sign_in_router)
    app.include_router(session_router)
    app.include_router(sync_router)
    app.include_router(live_router)
    app.include_router(media_router)
    app.include_router(account_router)
    return app
