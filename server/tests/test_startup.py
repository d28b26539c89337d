import runpy
import secrets
import sys

import pytest
from alembic import command
from fastapi.testclient import TestClient

from dev.databases import build_alembic_config


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SESSION_SECRET", secrets.token_urlsafe(32))
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "ios-client, android-client")


def load_production_app():
    return runpy.run_module("heartwood.main")["app"]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_204(method):
    with TestClient(load_production_app()) as client:
        assert client.request(method, "/health").status_code == 204


def test_production_entry_refuses_a_test_login():
    with TestClient(load_production_app()) as client:
        response = client.post("/auth/google", json={"idToken": "dev:demo@example.com"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", "short"),
        ("SESSION_SECRET", "change-me-to-a-long-random-value-before-use"),
        ("GOOGLE_CLIENT_IDS", ""),
        ("DATABASE_URL", "not a url"),
    ],
)
def test_invalid_setting_stops_the_server(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_production_app()


def test_unreachable_database_gives_one_line(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///heartwood?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"\ACannot reach PostgreSQL; check DATABASE_URL.*\Z"):
        load_production_app()


def test_unsupported_database_option_is_named(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///heartwood?host={tmp_path}&connect_timeout=3")

    with pytest.raises(SystemExit, match=r"DATABASE_URL has unsupported options: connect_timeout$"):
        load_production_app()


def test_migrations_match_the_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
