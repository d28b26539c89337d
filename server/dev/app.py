"""The application with test logins, open to the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import DevSettings
from dev.token_verifier import DevTokenVerifier
from heartwood.app import create_app
from heartwood.startup import load_settings


def create_dev_app() -> FastAPI:
    app = create_app(load_settings(DevSettings), DevTokenVerifier())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
