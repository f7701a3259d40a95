from email.message import EmailMessage
from typing import Protocol


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Send `message` to its `To` address. The mailer sets `From`, `Date` and `Message-ID`.

        Raises `GatewayUnavailableError` if the mail server did not accept the message.
        """
