"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from heartwood.auth.google import TokenVerifier
from heartwood.auth.router import router as auth_router
from heartwood.database import create_database_engine
from heartwood.errors import ErrorResponse, register_error_handlers
from heartwood.health.router import router as health_router
from heartwood.settings import Settings
from heartwood.sync.router import router as sync_router


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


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
    app.state.engine = create_database_engine(settings.database_url)

    register_error_handlers(app)
    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(sync_router)
    return app
