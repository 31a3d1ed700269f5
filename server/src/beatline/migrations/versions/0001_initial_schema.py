"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("actor_id", sa.BINARY(length=16), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "created",
                "updated",
                "archived",
                "cancelled",
                "deleted",
                "deactivated",
                "reactivated",
                "approved",
                "rejected",
                "passwordReset",
                "tokenRotated",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resource", sa.String(length=32), nullable=False),
        sa.Column("record_id", sa.BINARY(length=16), nullable=False),
        sa.Column("record_name", sa.String(length=200), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_audit_entries_company_id_at"), "audit_entries", ["company_id", "at"], unique=False
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("code", sa.String(length=64), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("max_shift_hours", sa.Integer(), nullable=False),
        sa.Column("signal_lost_minutes", sa.Integer(), nullable=False),
        sa.Column("emergency_phone", sa.String(length=40), nullable=True),
        sa.Column("tile_url", sa.String(length=500), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code", name=op.f("uq_companies_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "location_points",
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("speed", sa.Double(), nullable=True),
        sa.Column("battery", sa.Double(), nullable=True),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "login_throttles",
        sa.Column("key", sa.BINARY(length=32), nullable=False),
        sa.Column("failure_times", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "past_shift_limits",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("max_shift_hours", sa.Integer(), nullable=False),
        sa.Column("valid_until", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_past_shift_limits_company_id_valid_until"),
        "past_shift_limits",
        ["company_id", "valid_until"],
        unique=False,
    )
    op.create_table(
        "pending_emails",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sos",
                "criticalIncident",
                "accountRequest",
                name="emailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.BINARY(length=16), nullable=False),
        sa.Column("recipient_id", sa.BINARY(length=16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(op.f("ix_pending_emails_due_at"), "pending_emails", ["due_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("employee_id", sa.String(length=64), nullable=True),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column(
            "role",
            sa.Enum("staff", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("job_title", sa.String(length=200), nullable=False),
        sa.Column("department", sa.String(length=200), nullable=False),
        sa.Column("phone_work", sa.String(length=40), nullable=True),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "inactive", "deleted", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("password_hash", sa.String(length=255, collation="utf8mb4_bin"), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "employee_id", name=op.f("uq_users_company_id_employee_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(op.f("ix_users_company_id_name"), "users", ["company_id", "name"], unique=False)
    op.create_table(
        "zones",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("alert_on_enter", sa.Boolean(), nullable=False),
        sa.Column("alert_on_exit", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(op.f("ix_zones_company_id_name"), "zones", ["company_id", "name"], unique=False)
    op.create_index(
        op.f("ix_zones_company_id_version"), "zones", ["company_id", "version"], unique=False
    )
    op.create_table(
        "account_requests",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "deactivate", "deleteData", name="accountrequesttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "done",
                "rejected",
                name="accountrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_account_requests_company_id_status_at"),
        "account_requests",
        ["company_id", "status", "at"],
        unique=False,
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "zoneEnter",
                "zoneExit",
                "sos",
                "criticalIncident",
                "missedPatrol",
                "overduePatrol",
                "signalLost",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "deduplication_key", sa.String(length=160, collation="ascii_bin"), nullable=False
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("raised_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("withdrawn_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("acknowledged_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("acknowledged_by_id", sa.BINARY(length=16), nullable=True),
        sa.Column("subject_name", sa.String(length=200), nullable=True),
        sa.Column("is_restricted_zone", sa.Boolean(), nullable=False),
        sa.Column("site_id", sa.BINARY(length=16), nullable=True),
        sa.Column("zone_id", sa.BINARY(length=16), nullable=True),
        sa.Column("assignment_id", sa.BINARY(length=16), nullable=True),
        sa.Column("patrol_id", sa.BINARY(length=16), nullable=True),
        sa.Column("incident_id", sa.BINARY(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by_id"], ["users.id"], name=op.f("fk_alerts_acknowledged_by_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alerts_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("deduplication_key", name=op.f("uq_alerts_deduplication_key")),
        sa.UniqueConstraint("incident_id", name=op.f("uq_alerts_incident_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(op.f("ix_alerts_assignment_id"), "alerts", ["assignment_id"], unique=False)
    op.create_index(op.f("ix_alerts_company_id_at"), "alerts", ["company_id", "at"], unique=False)
    op.create_index(
        op.f("ix_alerts_company_id_raised_at"), "alerts", ["company_id", "raised_at"], unique=False
    )
    op.create_index(
        "ix_alerts_open",
        "alerts",
        ["company_id", "acknowledged_at", "withdrawn_at", "raised_at"],
        unique=False,
    )
    op.create_index(op.f("ix_alerts_patrol_id"), "alerts", ["patrol_id"], unique=False)
    op.create_index(
        op.f("ix_alerts_user_id_raised_at"), "alerts", ["user_id", "raised_at"], unique=False
    )
    op.create_table(
        "checkpoints",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("zone_id", sa.BINARY(length=16), nullable=True),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_checkpoints_zone_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_checkpoints_company_id_name"), "checkpoints", ["company_id", "name"], unique=False
    )
    op.create_table(
        "file_removals",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_file_removals_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "incidents",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "security",
                "safety",
                "equipment",
                "environment",
                "other",
                name="incidentcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "severity",
            sa.Enum(
                "low",
                "medium",
                "high",
                "critical",
                name="incidentseverity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_sos", sa.Boolean(), nullable=False),
        sa.Column("is_raised_by_admin", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("containing_site_id", sa.BINARY(length=16), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "assigned",
                "resolved",
                "closed",
                name="incidentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.BINARY(length=16), nullable=True),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_incidents_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["containing_site_id"], ["zones.id"], name=op.f("fk_incidents_containing_site_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_incidents_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_incidents_assignee_id_resolved_at"),
        "incidents",
        ["assignee_id", "resolved_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_company_id_created_at"),
        "incidents",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_company_id_status_created_at"),
        "incidents",
        ["company_id", "status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_user_id_created_at"),
        "incidents",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_user_id_synced_at"), "incidents", ["user_id", "synced_at"], unique=False
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deactivated_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "media",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "selfie",
                "incidentPhoto",
                "sitePlan",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_media_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("site_id", sa.BINARY(length=16), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["site_id"], ["zones.id"], name=op.f("fk_routes_site_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_routes_company_id_name"), "routes", ["company_id", "name"], unique=False
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("site_id", sa.BINARY(length=16), nullable=False),
        sa.Column("check_in_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("check_out_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("auto_end_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["zones.id"], name=op.f("fk_shifts_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shifts_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "check_in_at", name=op.f("uq_shifts_user_id_check_in_at")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_shifts_company_id_check_in_at"),
        "shifts",
        ["company_id", "check_in_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_company_id_check_out_at_auto_end_at"),
        "shifts",
        ["company_id", "check_out_at", "auto_end_at"],
        unique=False,
    )
    op.create_table(
        "timesheet_corrections",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("shift_id", sa.BINARY(length=16), nullable=False),
        sa.Column("site_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "adjustment",
                "addition",
                "exclusion",
                name="correctionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("check_in_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("check_out_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("author_id", sa.BINARY(length=16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_timesheet_corrections_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["zones.id"], name=op.f("fk_timesheet_corrections_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_timesheet_corrections_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_timesheet_corrections_company_id_check_in_at"),
        "timesheet_corrections",
        ["company_id", "check_in_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timesheet_corrections_company_id_created_at"),
        "timesheet_corrections",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timesheet_corrections_shift_id_is_current"),
        "timesheet_corrections",
        ["shift_id", "is_current"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timesheet_corrections_user_id_check_in_at"),
        "timesheet_corrections",
        ["user_id", "check_in_at"],
        unique=False,
    )
    op.create_table(
        "zone_revisions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("zone_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "site", "restricted", "patrolArea", name="zonekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "shape",
            sa.Enum("circle", "polygon", name="zoneshape", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("center", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("radius_m", sa.Double(), nullable=True),
        sa.Column("polygon", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("valid_from", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("valid_until", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_zone_revisions_zone_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_zone_revisions_company_id_valid_until"),
        "zone_revisions",
        ["company_id", "valid_until"],
        unique=False,
    )
    op.create_table(
        "attendance",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("shift_id", sa.BINARY(length=16), nullable=False),
        sa.Column("zone_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "type",
            sa.Enum("in", "out", name="attendancetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("selfie_id", sa.BINARY(length=16), nullable=True),
        sa.Column("inside_zone", sa.Boolean(), nullable=False),
        sa.Column(
            "flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["selfie_id"], ["media.id"], name=op.f("fk_attendance_selfie_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_attendance_shift_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_attendance_user_id")),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_attendance_zone_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_attendance_company_id_at"), "attendance", ["company_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_attendance_company_id_flags"), "attendance", ["company_id", "flags"], unique=False
    )
    op.create_index(op.f("ix_attendance_user_id_at"), "attendance", ["user_id", "at"], unique=False)
    op.create_table(
        "checkpoint_revisions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("checkpoint_id", sa.BINARY(length=16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Double(), nullable=False),
        sa.Column("selfie_required", sa.Boolean(), nullable=False),
        sa.Column(
            "verification_mode",
            sa.Enum(
                "qrOrGps",
                "qrAndGps",
                "qrOnly",
                name="verificationmode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("qr_token", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("valid_from", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("valid_until", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkpoint_id"],
            ["checkpoints.id"],
            name=op.f("fk_checkpoint_revisions_checkpoint_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("incident_id", sa.BINARY(length=16), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_comments_incident_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_comments_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_comments_company_id_at"), "comments", ["company_id", "at"], unique=False
    )
    op.create_index(op.f("ix_comments_user_id_at"), "comments", ["user_id", "at"], unique=False)
    op.create_table(
        "incident_photos",
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("incident_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.BINARY(length=16), nullable=False),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_incident_photos_incident_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_incident_photos_media_id")
        ),
        sa.PrimaryKeyConstraint("incident_id", "sort_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "issue_events",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("incident_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "assigneeChanged",
                "resolved",
                "closed",
                "reopened",
                name="issueeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("assignee_id", sa.BINARY(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_issue_events_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_issue_events_incident_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_issue_events_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "route_revisions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("route_id", sa.BINARY(length=16), nullable=False),
        sa.Column("site_id", sa.BINARY(length=16), nullable=False),
        sa.Column("checkpoint_ids", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("expected_minutes", sa.Integer(), nullable=False),
        sa.Column("valid_from", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("valid_until", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_route_revisions_route_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["zones.id"], name=op.f("fk_route_revisions_site_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("route_id", sa.BINARY(length=16), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("weekdays", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("window_start", sa.Time(), nullable=False),
        sa.Column("window_end", sa.Time(), nullable=False),
        sa.Column("repeat_interval_minutes", sa.Integer(), nullable=True),
        sa.Column("generated_through", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], name=op.f("fk_schedules_route_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_schedules_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_schedules_company_id_created_at"),
        "schedules",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "shift_tracks",
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("shift_id", sa.BINARY(length=16), nullable=False),
        sa.Column("last_point_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("zone_state", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("position_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("battery", sa.Double(), nullable=True),
        sa.Column("signal_alert_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_shift_tracks_shift_id")),
        sa.PrimaryKeyConstraint("shift_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_table(
        "site_plans",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("image_id", sa.BINARY(length=16), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["image_id"], ["media.id"], name=op.f("fk_site_plans_image_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_site_plans_company_id_name"), "site_plans", ["company_id", "name"], unique=False
    )
    op.create_table(
        "zone_events",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("shift_id", sa.BINARY(length=16), nullable=False),
        sa.Column("zone_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "type",
            sa.Enum("enter", "exit", name="zoneeventtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_zone_events_shift_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_zone_events_user_id")),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_zone_events_zone_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_zone_events_company_id_at"), "zone_events", ["company_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_zone_events_user_id_at"), "zone_events", ["user_id", "at"], unique=False
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("route_id", sa.BINARY(length=16), nullable=False),
        sa.Column("schedule_id", sa.BINARY(length=16), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("window_start", sa.Time(), nullable=False),
        sa.Column("window_end", sa.Time(), nullable=False),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("cancelled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "manual",
                "reassigned",
                "scheduleChanged",
                "routeDeactivated",
                "userDeactivated",
                name="cancellationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("has_patrol", sa.Boolean(), nullable=False),
        sa.Column("is_started_in_time", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], name=op.f("fk_assignments_route_id")),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_assignments_schedule_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_assignments_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_assignments_company_id_ends_at_is_started_in_time"),
        "assignments",
        ["company_id", "ends_at", "is_started_in_time"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_company_id_is_started_in_time_starts_at"),
        "assignments",
        ["company_id", "is_started_in_time", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_company_id_starts_at"),
        "assignments",
        ["company_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_schedule_id_ends_at"),
        "assignments",
        ["schedule_id", "ends_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_user_id_starts_at"),
        "assignments",
        ["user_id", "starts_at"],
        unique=False,
    )
    op.create_table(
        "patrols",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("shift_id", sa.BINARY(length=16), nullable=False),
        sa.Column("site_id", sa.BINARY(length=16), nullable=False),
        sa.Column("assignment_id", sa.BINARY(length=16), nullable=True),
        sa.Column("route_id", sa.BINARY(length=16), nullable=True),
        sa.Column("checkpoint_ids", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("checkpoint_count", sa.Integer(), nullable=False),
        sa.Column("expected_minutes", sa.Integer(), nullable=True),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=True),
        sa.Column("start_lng", sa.Double(), nullable=True),
        sa.Column("start_selfie_id", sa.BINARY(length=16), nullable=True),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("end_lat", sa.Double(), nullable=True),
        sa.Column("end_lng", sa.Double(), nullable=True),
        sa.Column("end_selfie_id", sa.BINARY(length=16), nullable=True),
        sa.Column("end_reason", sa.Text(), nullable=True),
        sa.Column("end_synced_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column("timeline_end_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("abandon_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("progress", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("visited_count", sa.Integer(), nullable=False),
        sa.Column(
            "visit_flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column("unvisited_checkpoint_ids", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_patrols_assignment_id")
        ),
        sa.ForeignKeyConstraint(
            ["end_selfie_id"], ["media.id"], name=op.f("fk_patrols_end_selfie_id")
        ),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], name=op.f("fk_patrols_route_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_patrols_shift_id")),
        sa.ForeignKeyConstraint(["site_id"], ["zones.id"], name=op.f("fk_patrols_site_id")),
        sa.ForeignKeyConstraint(
            ["start_selfie_id"], ["media.id"], name=op.f("fk_patrols_start_selfie_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_patrols_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("assignment_id", name=op.f("uq_patrols_assignment_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_patrols_company_id_abandon_at_due_at"),
        "patrols",
        ["company_id", "abandon_at", "due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_patrols_company_id_flags"), "patrols", ["company_id", "flags"], unique=False
    )
    op.create_index(
        op.f("ix_patrols_company_id_started_at"),
        "patrols",
        ["company_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_patrols_company_id_visit_flags"),
        "patrols",
        ["company_id", "visit_flags"],
        unique=False,
    )
    op.create_index(
        "ix_patrols_efficiency",
        "patrols",
        [
            "company_id",
            "started_at",
            "site_id",
            "user_id",
            "ended_at",
            "abandon_at",
            "due_at",
            "checkpoint_count",
            "visited_count",
            "distance_m",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_patrols_user_id_started_at"), "patrols", ["user_id", "started_at"], unique=False
    )
    op.create_table(
        "checkpoint_visits",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("company_id", sa.BINARY(length=16), nullable=False),
        sa.Column("patrol_id", sa.BINARY(length=16), nullable=False),
        sa.Column("checkpoint_id", sa.BINARY(length=16), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("qr", "gps", name="visitmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("selfie_id", sa.BINARY(length=16), nullable=True),
        sa.Column(
            "invalid_reason",
            sa.Enum(
                "not_on_route",
                "qr_required",
                "token_mismatch",
                "poor_accuracy",
                "outside_radius",
                "selfie_required",
                "outside_patrol",
                name="invalidreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "flags",
            mysql.SET(
                "borderline",
                "mockLocation",
                "clockSkew",
                "staleConfiguration",
                "receivedAfterDeactivation",
                "earlyStart",
                "noGpsCheck",
                "missingCheckOut",
            ),
            nullable=False,
        ),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["checkpoint_id"], ["checkpoints.id"], name=op.f("fk_checkpoint_visits_checkpoint_id")
        ),
        sa.ForeignKeyConstraint(
            ["patrol_id"], ["patrols.id"], name=op.f("fk_checkpoint_visits_patrol_id")
        ),
        sa.ForeignKeyConstraint(
            ["selfie_id"], ["media.id"], name=op.f("fk_checkpoint_visits_selfie_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checkpoint_visits_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
        mysql_engine="InnoDB",
    )
    op.create_index(
        op.f("ix_checkpoint_visits_company_id_at"),
        "checkpoint_visits",
        ["company_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_checkpoint_visits_user_id_at"),
        "checkpoint_visits",
        ["user_id", "at"],
        unique=False,
    )
