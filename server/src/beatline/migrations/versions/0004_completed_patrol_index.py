"""Let the list of abandoned patrols skip the completed ones."""

import sqlalchemy as sa
from alembic import op

revision: str = "0004"
down_revision: str | None = "0003"


def upgrade() -> None:
    op.add_column(
        "patrols",
        sa.Column("is_completed", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.execute("UPDATE patrols SET is_completed = TRUE WHERE ended_at <= abandon_at")
    op.create_index(
        "ix_patrols_company_id_is_completed_started_at",
        "patrols",
        ["company_id", "is_completed", "started_at"],
    )
