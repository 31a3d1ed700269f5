"""A signed-in client of the HTTP API."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

import httpx
from pydantic_core import to_jsonable_python

from beatline_dev.demo import DEMO, DemoCompany, DemoModel, DemoUser, derive_id
from beatline_dev.photos import render_selfie
from beatline_dev.timeline import Capture

MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT", bound=DemoModel)


class Page(DemoModel, Generic[ItemT]):
    items: list[ItemT]


class CheckpointToken(DemoModel):
    id: str
    qr_token: str


class RejectedRequestError(Exception):
    """The API answered with a 4xx status, so an identical retry would fail too."""


def check_response(response: httpx.Response) -> httpx.Response:
    if response.is_client_error:
        request = response.request
        raise RejectedRequestError(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )
    return response.raise_for_status()


@dataclass(frozen=True)
class ApiSession:
    client: httpx.Client
    user: DemoUser
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}

    def get(self, path: str, model: type[ItemT], **query: str | int) -> ItemT:
        response = self.client.get(path, params=query, headers=self.headers)
        return model.model_validate_json(check_response(response).content)

    def send_json(self, method: str, path: str, body: Mapping[str, object]) -> httpx.Response:
        return check_response(
            self.client.request(method, path, json=to_jsonable_python(body), headers=self.headers)
        )

    def post(self, path: str, body: Mapping[str, object]) -> httpx.Response:
        return self.send_json("POST", path, body)

    def upload_media(self, media_id: str, kind: str, content: bytes) -> str:
        """Upload `content` and return its URL."""
        response = self.client.post(
            "/media",
            data={"id": media_id, "kind": kind},
            files={"file": content},
            headers=self.headers,
        )
        return str(check_response(response).json()["url"])

    def upload_selfie(self, at: datetime) -> str:
        media_id = derive_id("selfie", self.user.employee_id, at)
        return self.upload_media(media_id, "selfie", render_selfie(self.user.employee_id))

    def send_capture(self, capture: Capture) -> None:
        body = dict(capture.body)
        if capture.selfie_field is not None:
            body[capture.selfie_field] = self.upload_selfie(capture.at)
        self.post(capture.path, body)


def sign_in(client: httpx.Client, company: DemoCompany, user: DemoUser) -> ApiSession:
    body = {"companyCode": company.code, "employeeId": user.employee_id, "password": DEMO.password}
    response = check_response(client.post("/auth/login", json=body))
    return ApiSession(client, user, response.json()["token"])


def fetch_qr_tokens(admin: ApiSession) -> dict[str, str]:
    page = admin.get("/checkpoints", Page[CheckpointToken], limit=MAX_PAGE_SIZE)
    return {checkpoint.id: checkpoint.qr_token for checkpoint in page.items}
