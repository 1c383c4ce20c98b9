"""The OpenAPI file matches the server, and no input produces a 5xx."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from pitchoun.export_openapi import DOCUMENT_PATH, render_document
from tests.factories import get_error
from tests.scenario import DOCUMENT, Scenario

schema = schemathesis.openapi.from_dict(DOCUMENT)
schema.config.phases.update(phases=["fuzzing"])


@pytest.fixture
def scenario(app, organizer, player):
    return Scenario(app, organizer, player, "public")


def test_openapi_file_is_current(app):
    is_current = DOCUMENT_PATH.read_text(encoding="utf-8") == render_document(app)

    assert is_current, "openapi.json is stale; run `npm run generate:openapi`"


@schema.parametrize()
@settings(max_examples=12, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(app, organizer, scenario, case):
    # Random ids would stop every request at a 404.
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            values.update(
                {
                    name: scenario.path_parameters[name]
                    for name in values.keys() & scenario.path_parameters.keys()
                }
            )

    response = case.call(app=app, headers={"Authorization": f"Bearer {organizer.token}"})

    case.validate_response(
        response,
        checks=[
            schemathesis.checks.not_a_server_error,
            content_type_conformance,
            response_schema_conformance,
        ],
    )


def test_oversized_body_is_refused(player):
    response = player.patch("/me", {"style": "x" * 70_000})

    assert (get_error(response), list(response.json["fields"])) == (
        (413, "payload_too_large"),
        ["body"],
    )


def test_oversized_string_names_its_field(player):
    assert list(player.patch("/me", {"style": "x" * 141}).json["fields"]) == ["style"]


@pytest.mark.parametrize("data", [b"", b"{", b"\xff\xfe\x00", b"[" * 60_000], ids=len)
def test_malformed_json_is_refused(player, data):
    assert get_error(player.patch("/me", data=data)) == (400, "bad_request")


def test_unknown_path_uses_the_error_shape(anonymous):
    assert anonymous.get("/unknown").json == {
        "code": "not_found",
        "message": "Not Found",
        "fields": {},
    }
