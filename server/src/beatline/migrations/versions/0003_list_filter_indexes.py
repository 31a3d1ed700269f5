"""Index the list filters that would otherwise scan a company's whole history."""

from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.create_index(
        "ix_alerts_company_id_type_raised_at", "alerts", ["company_id", "type", "raised_at"]
    )
    op.create_index("ix_alerts_site_id_raised_at", "alerts", ["site_id", "raised_at"])
    op.create_index("ix_assignments_route_id_starts_at", "assignments", ["route_id", "starts_at"])
    op.create_index("ix_audit_entries_actor_id_at", "audit_entries", ["actor_id", "at"])
    op.create_index(
        "ix_audit_entries_company_id_resource_at", "audit_entries", ["company_id", "resource", "at"]
    )
