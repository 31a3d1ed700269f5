import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from beatline.core.settings import Settings
from beatline.mail.content import EmailContent, encode_subject, format_body

DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}
SMTP_TIMEOUT_S = 15


def build_connection_config(settings: Settings) -> ConnectionConfig:
    assert settings.smtp_host is not None
    assert settings.smtp_from is not None
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port or DEFAULT_PORTS[settings.smtp_security],
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_from,
        MAIL_FROM_NAME="Beatline",
        TIMEOUT=SMTP_TIMEOUT_S,
    )


def send_email(settings: Settings, address: str, content: EmailContent) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", address)],
        subject=encode_subject(content.subject),
        body=format_body(content, str(settings.public_url) if settings.public_url else None),
        subtype=MessageType.plain,
        headers={"Auto-Submitted": "auto-generated"},
    )
    asyncio.run(FastMail(build_connection_config(settings)).send_message(message))
