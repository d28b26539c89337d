from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import drop_database, prepare_database, replace_database_name
from dev.settings import DevSettings
from dev.token_verifier import DevTokenVerifier
from heartwood.app import create_app
from heartwood.database import create_database_engine
from tests.api import create_client, sign_in


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(DevSettings().database_url, f"heartwood_test_{uuid4().hex}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    """The app's settings. A test can assign to a field before its first request."""
    return DevSettings(database_url=database_url, media_directory=tmp_path / "media")


@pytest.fixture
def app(settings):
    return create_app(settings, DevTokenVerifier())


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def client(anonymous_client):
    """A client that is signed in as a new user."""
    return sign_in(create_client(anonymous_client))


@pytest.fixture
def other_client(anonymous_client):
    return sign_in(create_client(anonymous_client))


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()
