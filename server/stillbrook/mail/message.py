from typing import Protocol

from pydantic import BaseModel


class Message(BaseModel):
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    def send_message(self, message: Message) -> None:
        """Deliver `message`, or raise an exception so that the outbox retries it."""
