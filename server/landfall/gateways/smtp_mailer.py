from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib

from landfall.gateways.errors import GatewayUnavailableError

SmtpSecurity = Literal["starttls", "tls", "none"]


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    sender: str
    timeout_seconds: float
    username: str | None = None
    password: str | None = field(default=None, repr=False)

    async def send_message(self, message: EmailMessage) -> None:
        sender_domain = parseaddr(self.sender)[1].rpartition("@")[2]
        message["From"] = self.sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        try:
            await aiosmtplib.send(
                message,
                hostname=self.host,
                port=self.port,
                local_hostname=sender_domain,
                username=self.username,
                password=self.password,
                use_tls=self.security == "tls",
                start_tls=self.security == "starttls",
                timeout=self.timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply is left out, because it can quote the recipient's address.
            description = f"SMTP server {self.host}:{self.port} failed with {type(error).__name__}"
            raise GatewayUnavailableError(description) from None
