"""Calls to the API that are expected to succeed."""

from uuid import uuid4

from fastapi.testclient import TestClient


def create_client(running_client):
    """Return a client with headers of its own, on the event loop that runs the application."""
    client = TestClient(running_client.app)
    client.portal = running_client.portal
    return client


def sign_in(client, email=None):
    id_token = f"dev:{email or f'{uuid4().hex}@example.com'}"
    response = client.post("/auth/google", json={"idToken": id_token}).raise_for_status()
    client.headers["Authorization"] = f"Bearer {response.json()['sessionToken']}"
    return client


def push_records(client, device_id="device-a", tombstones=(), **records):
    body = {"deviceId": device_id, "records": records, "tombstones": list(tombstones)}
    return client.post("/sync/push", json=body).raise_for_status().json()


def pull_page(client, since=None):
    parameters = {"since": since} if since else {}
    return client.get("/sync/pull", params=parameters).raise_for_status().json()


def pull_records(client, collection):
    return pull_page(client)["records"].get(collection, [])


def get_session_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def post_media(client, media_id, content=b"pixels", content_type="image/jpeg", name="photo.jpg"):
    return client.post(
        "/media", data={"id": media_id}, files={"file": (name, content, content_type)}
    )


def upload_media(client, **options):
    """Upload a file under a new id, and return the id."""
    media_id = str(uuid4())
    post_media(client, media_id, **options).raise_for_status()
    return media_id
