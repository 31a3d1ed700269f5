"""Email addresses, including those that only an operator's own mail server can deliver."""

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import EmailStr

# email-validator's documented way to admit a reserved domain. It also applies to fastapi-mail.
SPECIAL_USE_DOMAIN_NAMES.remove("local")
SPECIAL_USE_DOMAIN_NAMES.remove("test")

EmailAddress = EmailStr
