"""Whether a visit proves presence at a checkpoint. The phone applies the same rule offline."""

from dataclasses import dataclass
from enum import StrEnum

from beatline.geo.positions import Fix
from beatline.geo.shapes import Circle


class VerificationMode(StrEnum):
    QR_OR_GPS = "qrOrGps"
    QR_AND_GPS = "qrAndGps"
    QR_ONLY = "qrOnly"


class VisitMethod(StrEnum):
    QR = "qr"
    GPS = "gps"


class InvalidReason(StrEnum):
    NOT_ON_ROUTE = "not_on_route"
    QR_REQUIRED = "qr_required"
    TOKEN_MISMATCH = "token_mismatch"
    POOR_ACCURACY = "poor_accuracy"
    OUTSIDE_RADIUS = "outside_radius"
    SELFIE_REQUIRED = "selfie_required"
    OUTSIDE_PATROL = "outside_patrol"


@dataclass(frozen=True)
class VisitRequirements:
    area: Circle
    verification_mode: VerificationMode
    qr_token: str
    selfie_required: bool


@dataclass(frozen=True)
class VisitEvidence:
    method: VisitMethod
    qr_token: str | None
    fix: Fix | None
    has_selfie: bool


def find_invalid_reason(
    requirements: VisitRequirements, evidence: VisitEvidence
) -> InvalidReason | None:
    mode = requirements.verification_mode
    if evidence.method is VisitMethod.GPS and mode is not VerificationMode.QR_OR_GPS:
        return InvalidReason.QR_REQUIRED
    if evidence.method is VisitMethod.QR and evidence.qr_token != requirements.qr_token:
        return InvalidReason.TOKEN_MISMATCH
    if mode is not VerificationMode.QR_ONLY:
        if evidence.fix is None or not evidence.fix.is_accurate:
            return InvalidReason.POOR_ACCURACY
        if not requirements.area.contains_position(evidence.fix):
            return InvalidReason.OUTSIDE_RADIUS
    if requirements.selfie_required and not evidence.has_selfie:
        return InvalidReason.SELFIE_REQUIRED
    return None
