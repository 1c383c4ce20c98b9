import socket
import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller

from pitchoun import mailer


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1 and its key, in one file."""
    path = tmp_path / "smtp.pem"
    command = "openssl req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=smtp"
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", path, "-out", path]
    subprocess.run([*command.split(), *options], check=True, capture_output=True)
    return path


@pytest.fixture
def tls_smtp(app, smtp, certificate_path, monkeypatch):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(
        smtp, "127.0.0.1", port, ready_timeout=30, tls_context=context, require_starttls=True
    )
    controller.start()
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)
    yield smtp
    controller.stop()


def send_test_email():
    return mailer.send_email("lea@example.org", "Subject", "Body")


def test_email_is_sent_to_a_trusted_server(tls_smtp, certificate_path, run_task, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert (run_task(send_test_email), len(tls_smtp.messages)) == (True, 1)


def test_email_is_not_sent_to_a_server_with_an_untrusted_certificate(tls_smtp, run_task):
    assert (run_task(send_test_email), len(tls_smtp.messages)) == (False, 0)


def test_unresponsive_server_times_out(app, run_task, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as server:
        monkeypatch.setattr(app.extensions["mail"], "port", server.getsockname()[1])
        monkeypatch.setattr(mailer, "SMTP_TIMEOUT_SECONDS", 0.01)

        assert run_task(send_test_email) is False
