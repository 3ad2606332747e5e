import re
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from stillbrook.api.schemas import Schema

CODE_LENGTH = 6


def remove_whitespace(value: str) -> str:
    return "".join(value.split())


def normalize_email(value: str) -> str:
    address = validate_email(
        remove_whitespace(value), allow_smtputf8=False, check_deliverability=False
    )
    # Mail software decodes "=?...?=" (RFC 2047), which would turn this address into another.
    if "=?" in address.local_part:
        raise ValueError("The email address must not contain '=?'.")
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(value: str) -> str:
    code = remove_whitespace(value)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"Expected {CODE_LENGTH} digits")
    return code


Email = Annotated[
    str,
    Field(max_length=320, description="Case and whitespace are ignored."),
    AfterValidator(normalize_email),
]
Code = Annotated[
    str,
    Field(max_length=32, description="Six digits. Whitespace is ignored."),
    AfterValidator(normalize_code),
]


class CodeRequest(Schema):
    email: Email


class CodeResponse(Schema):
    resend_after_sec: int


class VerifyRequest(Schema):
    email: Email
    code: Code


class TokenResponse(Schema):
    token: str
    account_id: UUID
