"""Calls to the API that are expected to succeed."""

from uuid import uuid4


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
