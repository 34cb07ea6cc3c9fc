import logging
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail

from rudel.common.errors import ApiError, FieldError
from rudel.common.localization import LocalizedText

logger = logging.getLogger(__name__)

SUBJECT = LocalizedText(en="{code} is your Rudel code", de="{code} ist dein Rudel-Code")
BODY = LocalizedText(
    en=(
        "Enter this code in the Rudel app to sign in:\n\n{code}\n\n"
        "It can be used once and is valid for {minutes} minutes. Don't share it.\n\n"
        "If you didn't ask for it, you can ignore this e-mail.\n"
    ),
    de=(
        "Gib diesen Code in der Rudel-App ein, um dich anzumelden:\n\n{code}\n\n"
        "Er ist {minutes} Minuten gültig und lässt sich nur einmal verwenden. Gib ihn nicht weiter.\n\n"
        "Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n"
    ),
)


def send_code_email(*, email: str, code: str, locale: str, lifetime_minutes: int) -> None:
    subject = SUBJECT.render(locale, code=code)
    body = BODY.render(locale, code=code, minutes=lifetime_minutes)
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email])
    except (OSError, ValueError) as error:
        # OSError covers SMTP errors, ValueError a domain that IDNA cannot encode. Both quote the address.
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        if is_address_rejection(error):
            raise FieldError("email", "invalid", "The mail server does not accept this address.") from None
        raise ApiError(503, "email_unavailable", "The mail server did not accept the message.") from None


def is_address_rejection(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        # A 4xx reply is temporary.
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, ValueError)
