"""Clients that call the API over Flask's HTTP test client, as the app would."""

import re
import uuid

from sqlalchemy import text

from stillbrook.database import Model
from stillbrook.mail.outbox import drain_outbox
from tests.support.contract import assert_matches_contract


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


class ApiClient:
    def __init__(self, app, resources):
        self.app = app
        self.resources = resources

    def send_request(self, method, path, **options):
        """Send a request, and assert that its response matches openapi.json."""
        response = self.app.test_client().open(path, method=method, buffered=True, **options)
        assert_matches_contract(response)
        return response

    def request_code(self, email, **options):
        return self.send_request("POST", "/auth/code", json={"email": email}, **options)

    def verify_code(self, email, code):
        return self.send_request("POST", "/auth/verify", json={"email": email, "code": code})

    def receive_mail(self):
        mailer = RecordingMailer()
        drain_outbox(self.resources, mailer)
        return mailer.messages

    def obtain_code(self, email):
        assert self.request_code(email).status_code == 202
        return extract_code(self.receive_mail()[-1].text)

    def sign_in(self, email):
        body = self.verify_code(email, self.obtain_code(email)).json
        return Phone(self, body["token"], body["accountId"])

    def execute_sql(self, statement):
        with self.resources.begin_transaction() as session:
            result = session.execute(text(statement))
            return result.all() if result.returns_rows else None

    def count_rows(self, table):
        return self.execute_sql(f"SELECT count(*) FROM {table}")[0][0]

    def dump_database(self):
        """Return every stored value, with binary columns readable as text."""
        tables = Model.metadata.tables
        return repr([self.execute_sql(f"SELECT * FROM {table}") for table in tables])


class Phone:
    """A signed-in device."""

    def __init__(self, api, token, account_id):
        self.api = api
        self.token = token
        self.account_id = account_id

    def use_api(self, api):
        return Phone(api, self.token, self.account_id)

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.api.send_request(method, path, headers=headers, **options)

    def put_entries(self, *entries):
        return self.send_request("PUT", "/backup/journal", json={"entries": entries})

    def get_page(self, after_revision=0):
        return self.send_request("GET", f"/backup/journal?afterRevision={after_revision}")

    def get_entries(self):
        return self.get_page().json["entries"]

    def get_bodies(self):
        return [entry["body"] for entry in self.get_entries()]


def create_entry(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "promptId": "gratitude-01",
        "promptText": "What are you thankful for?",
        "body": "A quiet morning.",
        "tags": ["thankfulness"],
        "createdAt": "2027-01-09T07:30:00.000Z",
        "updatedAt": "2027-01-09T07:31:00.250Z",
        "deleted": False,
        "baseRevision": None,
        **overrides,
    }


def extract_code(mail_text):
    return re.search(r"\b\d{6}\b", mail_text)[0]


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def get_error(response):
    return response.status_code, response.json["code"]
