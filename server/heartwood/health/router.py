from http import HTTPStatus

from fastapi import APIRouter

from heartwood.database import check_connection
from heartwood.dependencies import EngineDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
@router.head("/health", status_code=HTTPStatus.NO_CONTENT, operation_id="check_health_head")
def check_health(engine: EngineDep) -> None:
    """Answer 204 when the database answers."""
    check_connection(engine)
