"""Which steps of the set-up checklist a company has completed."""

from sqlalchemy import select

from beatline.accounts.models import Role, User
from beatline.attendance.models import Shift
from beatline.checkpoints.models import Checkpoint
from beatline.core.clock import MAX_INSTANT
from beatline.core.database import CompanySession
from beatline.live.schemas import SetupProgressResponse
from beatline.routes.models import Route
from beatline.schedules.models import Assignment
from beatline.zones.models import ZoneRevision
from beatline.zones.rules import ZoneKind

CURRENT_SITES = select(ZoneRevision.id).where(
    ZoneRevision.valid_until == MAX_INSTANT, ZoneRevision.kind == ZoneKind.SITE
)
PROGRESS_QUERY = select(
    CURRENT_SITES.exists().label("has_site"),
    select(Checkpoint.id).where(Checkpoint.archived_at.is_(None)).exists().label("has_checkpoint"),
    select(Route.id).where(Route.archived_at.is_(None)).exists().label("has_route"),
    select(User.id).where(User.role == Role.STAFF).exists().label("has_staff"),
    select(Assignment.id).exists().label("has_assignment"),
    select(Shift.id).exists().label("has_shift"),
)


def load_setup_progress(session: CompanySession) -> SetupProgressResponse:
    return SetupProgressResponse.model_validate(session.execute(PROGRESS_QUERY).one())
