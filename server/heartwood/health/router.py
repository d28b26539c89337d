from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from heartwood.dependencies import EngineDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
@router.head("/health", status_code=HTTPStatus.NO_CONTENT, operation_id="check_health_head")
async def check_health(engine: EngineDep) -> None:
    """Answer 204 when the database answers."""
    async with engine.begin() as connection:
        await connection.execute(select(1))
