"""Runs the cases that the phone's implementation of the same rules must also pass."""

import json
from datetime import UTC, datetime, timedelta

import pytest

from beatline.checkpoints.rules import (
    VerificationMode,
    VisitEvidence,
    VisitMethod,
    VisitRequirements,
    find_invalid_reason,
)
from beatline.core.schemas import Position
from beatline.geo.positions import Fix, compute_distance_m
from beatline.geo.shapes import Circle, Polygon, is_borderline
from beatline.patrols.rules.distance import DistanceState, advance_distance
from tests.support.environment import REPOSITORY_ROOT

VECTORS = json.loads((REPOSITORY_ROOT / "test-vectors" / "rules.json").read_text())
START_AT = datetime(2026, 1, 1, tzinfo=UTC)


def parametrize_cases(section):
    return pytest.mark.parametrize("case", VECTORS[section], ids=lambda case: case["name"])


def approximate_distance(distance_m):
    return pytest.approx(distance_m, abs=VECTORS["toleranceM"])


def parse_fix(fix):
    return Fix(START_AT, fix["lat"], fix["lng"], fix["accuracyM"]) if fix else None


def parse_shape(zone):
    if zone["shape"] == "circle":
        return Circle(Position(**zone["center"]), zone["radiusM"])
    return Polygon([Position(**vertex) for vertex in zone["polygon"]])


@parametrize_cases("pointDistances")
def test_point_distance(case):
    distance_m = compute_distance_m(Position(**case["start"]), Position(**case["end"]))

    assert distance_m == approximate_distance(case["expectedDistanceM"])


@parametrize_cases("geofences")
def test_geofence(case):
    shape = parse_shape(VECTORS["zones"][case["zone"]])
    fix = parse_fix(case["fix"])

    assert case["expected"] == {
        "isInside": shape.contains_position(fix),
        "isBorderline": is_borderline(shape, fix, fix.accuracy_m),
        "boundaryDistanceM": approximate_distance(shape.compute_boundary_distance_m(fix)),
    }


@parametrize_cases("paths")
def test_path_distance(case):
    fixes = [
        Fix(START_AT + timedelta(seconds=offset_s), lat, lng, accuracy_m)
        for offset_s, lat, lng, accuracy_m in case["fixes"]
    ]

    state = advance_distance(DistanceState(), fixes)

    assert state.distance_m == approximate_distance(case["expectedDistanceM"])


@parametrize_cases("visits")
def test_visit_validity(case):
    checkpoint = VECTORS["checkpoint"]
    requirements = VisitRequirements(
        area=Circle(Position(**checkpoint), checkpoint["radiusM"]),
        verification_mode=VerificationMode(case["verificationMode"]),
        qr_token=checkpoint["qrToken"],
        selfie_required=case["selfieRequired"],
    )
    evidence = VisitEvidence(
        VisitMethod(case["method"]), case["qrToken"], parse_fix(case["fix"]), case["hasSelfie"]
    )

    assert find_invalid_reason(requirements, evidence) == case["expectedInvalidReason"]
