"""Index shifts by user and end time."""

from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_shifts_user_id_check_out_at_auto_end_at",
        "shifts",
        ["user_id", "check_out_at", "auto_end_at"],
    )
