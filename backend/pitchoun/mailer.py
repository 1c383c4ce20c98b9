"""SMTP delivery, called only from the worker's sweeps."""

import ssl
from smtplib import SMTP, SMTPDataError, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Connection, Message

PERMANENT_FAILURE_STATUS = 500
SMTP_TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> SMTP:
        host = SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_email(recipient: str, subject: str, body: str) -> bool:
    """Return False when delivery must be retried. A permanent refusal is logged and final."""
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=subject, recipients=[recipient], body=body))
    except SMTPRecipientsRefused as error:
        return _handle_refusal(max(status for status, _ in error.recipients.values()))
    except SMTPDataError as error:
        return _handle_refusal(error.smtp_code)
    except OSError as error:
        current_app.logger.warning("SMTP delivery failed and will be retried: %s", error)
        return False
    return True


def _handle_refusal(smtp_status: int) -> bool:
    current_app.logger.warning("SMTP server refused a message with status %d", smtp_status)
    return smtp_status >= PERMANENT_FAILURE_STATUS
