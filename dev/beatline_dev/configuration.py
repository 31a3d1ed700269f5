"""Seeds the two companies with their users, zones, checkpoints and routes."""

from beatline.accounts.models import Role
from beatline.accounts.schemas import CompanyCreate, UserCreate
from beatline.core.database import Database
from beatline_dev.accounts import create_company_with_users
from beatline_dev.api import ApiSession
from beatline_dev.demo import (
    DEMO,
    DEMO_DIRECTORY,
    DemoCompany,
    DemoUser,
    DemoZone,
    PlanPoint,
    convert_to_position,
    derive_id,
)

SITE = DEMO.zones[0]
CHECKPOINT_RADIUS_M = 30
# Numbers that start like this are reserved for fiction in the UK.
PHONE_NUMBER_PREFIX = "+44 7700 900"


def build_company_fields(company: DemoCompany) -> CompanyCreate:
    return CompanyCreate(
        code=company.code,
        name=company.name,
        timezone=company.timezone.key,
        admin_employee_id=company.admin.employee_id,
        admin_name=company.admin.name,
    )


def build_user_fields(user: DemoUser, department: str, role: Role = Role.STAFF) -> UserCreate:
    return UserCreate(
        id=derive_id("user", user.employee_id),
        employee_id=user.employee_id,
        name=user.name,
        role=role,
        job_title="Security officer" if role is Role.STAFF else "Shift supervisor",
        department=department,
        phone_work=PHONE_NUMBER_PREFIX + user.employee_id[-3:],
    )


def create_companies(database: Database) -> None:
    users = [
        build_user_fields(DEMO.simulator_admin, "Control room", Role.ADMIN),
        build_user_fields(DEMO.company.staff, "Day team"),
        *(
            build_user_fields(staff, "Day team" if staff.shift_start.hour < 12 else "Night team")
            for staff in DEMO.simulated_staff
        ),
    ]
    create_company_with_users(database, build_company_fields(DEMO.company), users)
    create_company_with_users(
        database,
        build_company_fields(DEMO.second_company),
        [build_user_fields(DEMO.second_company.staff, "Site security")],
    )


def create_zone(admin: ApiSession, zone: DemoZone) -> None:
    north_east = PlanPoint(x=zone.south_east.x, y=zone.north_west.y)
    south_west = PlanPoint(x=zone.north_west.x, y=zone.south_east.y)
    corners = [zone.north_west, north_east, zone.south_east, south_west]
    body = {
        "id": derive_id("zone", zone.name),
        "name": zone.name,
        "kind": zone.kind,
        "shape": "polygon",
        "polygon": [convert_to_position(corner) for corner in corners],
        "alertOnEnter": zone.kind == "restricted",
        "alertOnExit": zone.kind == "site",
    }
    admin.post("/zones", body)


def create_site_plan(admin: ApiSession) -> None:
    image = (DEMO_DIRECTORY / "site-plan.png").read_bytes()
    body = {
        "id": derive_id("site-plan"),
        "name": SITE.name,
        "imageUrl": admin.upload_media(derive_id("site-plan-image"), "sitePlan", image),
        **DEMO.site_plan.bounds.model_dump(),
    }
    admin.post("/site-plans", body)


def create_checkpoints(admin: ApiSession) -> None:
    for checkpoint in DEMO.checkpoints:
        body = {
            "id": derive_id("checkpoint", checkpoint.name),
            "zoneId": derive_id("zone", SITE.name),
            "radiusM": CHECKPOINT_RADIUS_M,
            **checkpoint.model_dump(by_alias=True, exclude={"x", "y"}),
            **convert_to_position(checkpoint),
        }
        admin.post("/checkpoints", body)


def create_routes(admin: ApiSession) -> None:
    for route in DEMO.routes:
        body = {
            "id": derive_id("route", route.name),
            "name": route.name,
            "siteId": derive_id("zone", SITE.name),
            "checkpointIds": [derive_id("checkpoint", leg.checkpoint) for leg in route.legs],
            "expectedMinutes": route.expected_minutes,
        }
        admin.post("/routes", body)


def configure_company(admin: ApiSession) -> None:
    admin.send_json("PATCH", "/company", {"emergencyPhone": f"{PHONE_NUMBER_PREFIX}999"})
    create_site_plan(admin)
    for zone in DEMO.zones:
        create_zone(admin, zone)
    create_checkpoints(admin)
    create_routes(admin)


def configure_second_company(admin: ApiSession) -> None:
    """Create only a site. It contains the gate, so the preview's default position can check in."""
    body = {
        "id": derive_id("zone", "Ridgeway Depot"),
        "name": "Ridgeway Depot",
        "kind": "site",
        "shape": "circle",
        "center": convert_to_position(DEMO.gate),
        "radiusM": 150,
        "alertOnEnter": False,
        "alertOnExit": True,
    }
    admin.post("/zones", body)
