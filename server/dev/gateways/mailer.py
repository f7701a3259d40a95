from collections.abc import Callable
from dataclasses import dataclass
from email.message import EmailMessage

from dev.gateways.availability import SwitchableGateway


@dataclass(frozen=True)
class SentEmail:
    to: str
    subject: str
    text: str
    html: str
    message: EmailMessage


def get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()) if part else ""


def parse_message(message: EmailMessage) -> SentEmail:
    return SentEmail(
        to=str(message["To"]),
        subject=str(message["Subject"]),
        text=get_body(message, "plain"),
        html=get_body(message, "html"),
        message=message,
    )


class FakeMailer(SwitchableGateway):
    def __init__(self) -> None:
        self.emails: list[SentEmail] = []
        self.listeners: list[Callable[[SentEmail], None]] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.require_availability()
        email = parse_message(message)
        self.emails.append(email)
        for listener in self.listeners:
            listener(email)

    def find_emails(self, to: str) -> list[SentEmail]:
        """Return the emails sent to the address `to`, oldest first."""
        return [email for email in self.emails if email.to.lower() == to.strip().lower()]
