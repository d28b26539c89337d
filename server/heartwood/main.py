"""The production entry: `uvicorn heartwood.main:app`."""

from heartwood.app import create_app
from heartwood.auth.google import GoogleTokenVerifier, create_certificate_transport
from heartwood.settings import Settings
from heartwood.startup import configure_garbage_collector, load_settings, require_database

settings = load_settings(Settings)
require_database(settings.database_url)

app = create_app(
    settings, GoogleTokenVerifier(settings.google_client_ids, create_certificate_transport())
)
configure_garbage_collector()
