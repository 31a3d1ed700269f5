"""Routes that change the status of an account."""

from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from beatline.accounts.dependencies import AdminCaller
from beatline.accounts.schemas import UserResponse
from beatline.core.dependencies import AppSettings
from beatline.privacy import deactivation, deletion
from beatline.privacy.media_removal import remove_pending_files

router = APIRouter(prefix="/users", tags=["users"])


@router.post("/{id}/deactivate")
def deactivate_user(id: UUID, caller: AdminCaller) -> UserResponse:
    """End the user's access, open shift and future assignments. Earlier captures still upload."""
    with caller.begin_transaction() as session:
        return UserResponse.model_validate(deactivation.deactivate_user(session, id))


@router.post("/{id}/reactivate")
def reactivate_user(id: UUID, caller: AdminCaller) -> UserResponse:
    with caller.begin_transaction() as session:
        return UserResponse.model_validate(deactivation.reactivate_user(session, id))


@router.post("/{id}/delete-data")
def delete_user_data(
    id: UUID, caller: AdminCaller, settings: AppSettings, background_tasks: BackgroundTasks
) -> UserResponse:
    """Permanently delete the personal data of an inactive user."""
    background_tasks.add_task(remove_pending_files, caller.database, settings)
    with caller.begin_transaction() as session:
        return UserResponse.model_validate(deletion.delete_user_data(session, id))
