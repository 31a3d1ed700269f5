from uuid import UUID

from beatline.alerts.models import AlertType


def build_record_alert_key(alert_type: AlertType, record_id: UUID) -> str:
    """Return the deduplication key of an alert that one record can raise only once."""
    return f"{alert_type}:{record_id}"
