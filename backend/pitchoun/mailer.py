"""SMTP delivery, called only from the worker's sweeps."""

from smtplib import SMTPDataError, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Message

from pitchoun.extensions import mail

PERMANENT_FAILURE_STATUS = 500


def send_email(recipient: str, subject: str, body: str) -> bool:
    """Return False when delivery must be retried. A permanent refusal is logged and final."""
    try:
        mail.send(Message(subject=subject, recipients=[recipient], body=body))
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
