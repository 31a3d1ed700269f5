"""HTTP and WebSocket clients of the server under test."""

import json
from functools import cached_property
from uuid import UUID, uuid4

import httpx
from pydantic_core import to_jsonable_python
from websockets.sync.client import connect

from beatline.accounts.companies import create_company, find_company_by_code
from beatline.accounts.models import User
from beatline.accounts.passwords import hash_password
from beatline.accounts.schemas import CompanyCreate
from beatline.accounts.sessions import create_login_session
from beatline.accounts.tokens import encode_token
from beatline.accounts.users import find_user_by_employee_id
from tests.support.builders import build_jpeg, build_user

PASSWORD = uuid4().hex
PASSWORD_HASH = hash_password(PASSWORD, cost=4)


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


class ApiClient(httpx.Client):
    """Also accepts datetimes and UUIDs in `json`."""

    def __init__(self, base_url, token=None, user=None, company=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        # The server is plain HTTP, and loading the CA bundle for each client is slow.
        super().__init__(base_url=base_url, headers=headers, timeout=30, verify=False)
        self.user = user
        self.company = company

    @property
    def user_id(self):
        return str(self.user.id)

    @property
    def credentials(self):
        return {
            "companyCode": self.company.code,
            "employeeId": self.user.employee_id,
            "password": PASSWORD,
        }

    @cached_property
    def selfie_url(self):
        return read_json(self.upload_media("selfie", build_jpeg()), 201)["url"]

    def build_request(self, method, url, *, json=None, **options):
        return super().build_request(method, url, json=to_jsonable_python(json), **options)

    def upload_media(self, kind, content, media_id=None):
        data = {"id": str(media_id or uuid4()), "kind": kind}
        return self.post("/media", data=data, files={"file": ("photo.jpg", content)})

    def create_record(self, path, body):
        return read_json(self.post(path, json=body), 201)

    def get_json(self, path, **params):
        return read_json(self.get(path, params=params))

    def list_items(self, path, **params):
        return self.get_json(path, **params)["items"]

    def connect_live_socket(self):
        url = str(self.base_url.copy_with(scheme="ws", path="/live"))
        headers = {"Authorization": self.headers.get("Authorization", "")}
        return connect(url, additional_headers=headers)


def receive_message(websocket, message_type):
    """Return the next live message of `message_type`, skipping the others."""
    while (message := json.loads(websocket.recv(timeout=10)))["type"] != message_type:
        pass
    return message


class ClientFactory:
    """Creates companies and signed-in users without paying for full-strength password hashes."""

    def __init__(self, base_url, settings, database):
        self.base_url = base_url
        self.settings = settings
        self.database = database
        self.clients = []

    def create_client(self, token=None, user=None, company=None):
        client = ApiClient(self.base_url, token, user, company)
        self.clients.append(client)
        return client

    def create_company_admin(self, timezone="UTC"):
        """Create a company, and return a client of its first admin."""
        body = CompanyCreate(
            code=f"C{uuid4().hex[:12]}",
            name="Harbour Security",
            timezone=timezone,
            admin_employee_id="A-1",
            admin_name="Ada Admin",
        )
        create_company(self.database, body)
        company = find_company_by_code(self.database, body.code)
        with self.database.begin_transaction(company.id) as session:
            admin = find_user_by_employee_id(session, body.admin_employee_id)
        return self.sign_in_user(company, admin.id)

    def create_user(self, admin_client, **overrides):
        """Create a user (staff by default) in the admin's company, and return their client."""
        user = admin_client.create_record("/users", build_user(**overrides))
        return self.sign_in_user(admin_client.company, UUID(user["id"]))

    def sign_in_user(self, company, user_id):
        with self.database.begin_transaction(company.id) as session:
            user = session.get_one(User, user_id)
            user.password_hash = PASSWORD_HASH
            user.must_change_password = False
        login_session = create_login_session(self.database, user)
        return self.create_client(encode_token(self.settings, login_session.id), user, company)

    def close(self):
        for client in self.clients:
            client.close()
