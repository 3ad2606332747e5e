from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from stillbrook.api.operation import define_operation
from stillbrook.api.schemas import Schema
from stillbrook.resources import get_resources

blueprint = Blueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@define_operation(responses={200: Health}, errors=[503])
def get_health() -> Health:
    """Check that the API can reach its database."""
    with get_resources().begin_transaction() as session:
        session.execute(select(1))
    return Health(status="ok")
