from uuid import uuid4


def build_instant(minute):
    return f"2027-01-04T10:{minute:02}:00.000Z"


def build_record(**fields):
    instant = build_instant(0)
    return {"id": str(uuid4()), "createdAt": instant, "updatedAt": instant, **fields}


def build_task(**fields):
    return build_record(**{"title": "Dig", **fields})


def build_edit(record, minute, **fields):
    """Return a version of `record` that a device wrote at `minute`, having seen `record`."""
    return (
        record | {"updatedAt": build_instant(minute), "baseUpdatedAt": record["updatedAt"]} | fields
    )


def build_tombstone(collection, record, minute):
    return {
        "collection": collection,
        "id": record["id"],
        "updatedAt": build_instant(minute),
        "baseUpdatedAt": record["updatedAt"],
    }


def build_image_capture(media_id):
    return build_record(kind="image", mediaPath=f"media/{media_id}.jpg")


def build_image_note(media_id):
    blocks = [{"type": "image", "mediaPath": f"media/{media_id}.jpg"}]
    return build_record(title="Soil", blocks=blocks, links=[{"title": "Compost"}])


def build_conflict_copy(collection, record):
    return build_record(collection=collection, recordId=record["id"], record=record)
