"""Receives the server's emails, prints their subjects and serves them as JSON.

GET /messages?to=ADDRESS on MAILBOX_PORT returns [{to, subject, body}], oldest first.
"""

import json
import os
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

HOST = "127.0.0.1"

messages: list[dict[str, str]] = []


class MessageRecorder:
    async def handle_DATA(  # noqa: N802 (aiosmtpd looks the hook up by this name)
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject = str(message["Subject"])
        for recipient in envelope.rcpt_tos:
            messages.append({"to": recipient, "subject": subject, "body": message.get_content()})
            print(f"Email to {recipient}: {subject}", flush=True)
        return "250 OK"


class MailboxHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        recipients = parse_qs(urlsplit(self.path).query).get("to")
        selected = [
            message for message in messages if not recipients or message["to"] in recipients
        ]
        self.send_response(200)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(selected).encode())

    def log_message(self, format: str, *args: object) -> None:
        """Print nothing: tests poll this endpoint."""


def run_sink(smtp_port: int, mailbox_port: int) -> None:
    Controller(MessageRecorder(), hostname=HOST, port=smtp_port, ready_timeout=30).start()
    ThreadingHTTPServer((HOST, mailbox_port), MailboxHandler).serve_forever()


if __name__ == "__main__":
    run_sink(int(os.environ["MAIL_PORT"]), int(os.environ["MAILBOX_PORT"]))
