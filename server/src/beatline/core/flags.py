from enum import StrEnum


class EvidenceFlag(StrEnum):
    """A reason to doubt a record. A flag never blocks a capture."""

    BORDERLINE = "borderline"
    MOCK_LOCATION = "mockLocation"
    CLOCK_SKEW = "clockSkew"
    STALE_CONFIGURATION = "staleConfiguration"
    RECEIVED_AFTER_DEACTIVATION = "receivedAfterDeactivation"
    EARLY_START = "earlyStart"
    NO_GPS_CHECK = "noGpsCheck"
    MISSING_CHECK_OUT = "missingCheckOut"
