from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from heartwood.media.cleanup import clean_up_media
from tests.api import post_media, push_records, upload_media
from tests.factories import (
    build_conflict_copy,
    build_image_capture,
    build_image_note,
    build_tombstone,
)

REFERENCES = [
    ("captures", build_image_capture),
    ("notes", build_image_note),
    ("conflictCopies", lambda media_id: build_conflict_copy("notes", build_image_note(media_id))),
    (
        "conflictCopies",
        lambda media_id: build_conflict_copy("captures", build_image_capture(media_id)),
    ),
]


@pytest.fixture
def run_cleanup(engine, settings):
    """Return a function that runs the cleanup on each of the given days from now."""

    def run_on_days(*day_offsets):
        start = datetime.now(UTC)
        for day_offset in day_offsets:
            clean_up_media(engine, settings, start + timedelta(days=day_offset))

    return run_on_days


def list_file_names(settings):
    return [path.name for path in settings.media_directory.parent.rglob("*") if path.is_file()]


def test_download_returns_the_uploaded_file(client):
    content = bytes(range(256)) * 8000
    upload = post_media(client, str(uuid4()), content, "audio/webm;codecs=opus")

    response = client.get(upload.json()["mediaRemoteUrl"])

    assert (response.headers["Content-Type"], response.content) == ("audio/webm", content)


def test_file_is_stored_under_its_id_and_not_its_name(client, settings):
    media_id = upload_media(client, name="../holiday.jpg")

    assert list_file_names(settings) == [media_id]


def test_repeated_upload_keeps_the_first_file(client):
    media_id = upload_media(client, content=b"first")

    post_media(client, media_id, b"second").raise_for_status()

    assert client.get(f"/media/{media_id}").content == b"first"


def test_download_omits_the_file_of_another_user(client, other_client):
    assert client.get(f"/media/{upload_media(other_client)}").status_code == 404


def test_upload_with_an_equal_id_preserves_the_file_of_another_user(client, other_client):
    media_id = upload_media(other_client, content=b"theirs")

    post_media(client, media_id, b"mine").raise_for_status()

    assert other_client.get(f"/media/{media_id}").content == b"theirs"


@pytest.mark.parametrize("content_type", ["text/html", "image/svg+xml", "application/pdf"])
def test_file_that_is_no_image_or_audio_is_refused(client, content_type):
    assert post_media(client, str(uuid4()), content_type=content_type).status_code == 422


def test_id_that_is_no_uuid_is_refused(client):
    assert post_media(client, "../photo").status_code == 422


@pytest.mark.parametrize(("byte_count", "status"), [(1000, 200), (1001, 413), (100_000, 413)])
def test_file_size_is_limited(client, settings, byte_count, status):
    settings.max_file_bytes = 1000

    assert post_media(client, str(uuid4()), b"x" * byte_count).status_code == status


def test_upload_over_the_quota_is_refused_and_stores_no_file(client, settings):
    settings.max_user_media_bytes = 10
    media_id = upload_media(client, content=b"123456")

    response = post_media(client, str(uuid4()), b"123456")

    assert (response.status_code, response.json()["code"]) == (413, "quota_exceeded")
    assert list_file_names(settings) == [media_id]


@pytest.mark.parametrize(("collection", "build_reference"), REFERENCES)
def test_push_lists_the_media_that_the_user_lacks(
    client, other_client, collection, build_reference
):
    own_id, foreign_id = upload_media(client), upload_media(other_client)
    records = [build_reference(own_id), build_reference(foreign_id)]

    assert push_records(client, **{collection: records})["missingMediaIds"] == [foreign_id]


@pytest.mark.parametrize(("collection", "build_reference"), REFERENCES)
def test_cleanup_keeps_referenced_media(client, run_cleanup, collection, build_reference):
    media_id = upload_media(client)
    push_records(client, **{collection: [build_reference(media_id)]})

    run_cleanup(0, 31)

    assert client.get(f"/media/{media_id}").status_code == 200


@pytest.mark.parametrize(("day_offset", "file_count"), [(29, 1), (30, 0)])
def test_cleanup_removes_media_after_30_unreferenced_days(
    client, settings, run_cleanup, day_offset, file_count
):
    upload_media(client)

    run_cleanup(0, day_offset)

    assert len(list_file_names(settings)) == file_count


def test_reference_between_two_cleanups_restarts_the_retention(client, run_cleanup):
    media_id = upload_media(client)
    capture = build_image_capture(media_id)
    run_cleanup(0)
    push_records(client, captures=[capture])
    push_records(client, tombstones=[build_tombstone("captures", capture, 1)])

    run_cleanup(31)

    assert client.get(f"/media/{media_id}").status_code == 200
