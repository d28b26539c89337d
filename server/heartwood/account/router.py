from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from heartwood.account.service import delete_user
from heartwood.auth.dependencies import AuthenticatedRoute, SessionDep
from heartwood.dependencies import EngineDep, SettingsDep
from heartwood.jobs.app import enqueue_receipt_job

router = APIRouter(prefix="/account", tags=["account"], route_class=AuthenticatedRoute)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    session: SessionDep, settings: SettingsDep, engine: EngineDep, background_tasks: BackgroundTasks
) -> None:
    """Permanently delete the user's records, media and account."""
    async with engine.begin() as connection:
        await delete_user(connection, settings, session.user_id)
    if settings.smtp_host:
        background_tasks.add_task(enqueue_receipt_job, settings)
