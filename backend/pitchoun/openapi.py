"""Rewrites APIFlask's OpenAPI document into the form that the app's type generator needs."""

import json
import re
from typing import Any, cast

from flask import current_app
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from pitchoun.accounts.authentication import OPTIONAL_AUTHENTICATION_EXTENSION
from pitchoun.errors import ApiErrorSchema
from pitchoun.realtime.schemas import ClientEvents, ServerEvents

JsonObject = dict[str, Any]

REFERENCE_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}ApiError"}}},
}


def process_document(generated_document: JsonObject | str) -> JsonObject:
    document = cast(JsonObject, generated_document)
    _, extra_schemas = models_json_schema(
        [(model, "validation") for model in (ApiErrorSchema, ClientEvents, ServerEvents)],
        ref_template=REFERENCE_PREFIX + "{model}",
    )
    schemas = document["components"]["schemas"] | extra_schemas["$defs"]
    document["components"]["schemas"] = {
        _shorten_name(name): _simplify_schema(schema) for name, schema in schemas.items()
    }
    document["paths"] = _build_paths(document["paths"])
    text = re.sub(
        rf"(?<={REFERENCE_PREFIX})[\w.]+", lambda name: _shorten_name(name[0]), json.dumps(document)
    )
    return cast(JsonObject, json.loads(text))


def _shorten_name(name: str) -> str:
    """APIFlask names a nested model "Parent.ChildSchema", once per parent. Return "Child"."""
    return name.rpartition(".")[2].removesuffix("Schema")


def _simplify_schema(schema: JsonObject) -> JsonObject:
    """Drop generated titles, and document a property that defaults to None as optional only."""
    schema = {key: value for key, value in schema.items() if key != "title"}
    if schema.pop("default", True) is None:
        non_null_variant = schema.pop("anyOf")[0]
        schema |= non_null_variant
    if "properties" in schema:
        schema["properties"] = {
            name: _simplify_schema(value) for name, value in schema["properties"].items()
        }
    return schema


def _build_paths(generated_paths: JsonObject) -> JsonObject:
    paths: JsonObject = {}
    for rule in current_app.url_map.iter_rules():
        generated_path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        path = re.sub(r"{(\w+)}", lambda name: f"{{{to_camel(name[1])}}}", generated_path)
        for method, operation in generated_paths.get(generated_path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = to_camel(rule.endpoint.rpartition(".")[2])
                paths.setdefault(path, {})[method] = _complete_operation(operation)
    return paths


def _complete_operation(operation: JsonObject) -> JsonObject:
    operation["responses"]["default"] = ERROR_RESPONSE
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
    if operation.pop(OPTIONAL_AUTHENTICATION_EXTENSION, False):
        operation["security"].append({})
    for parameter in operation["parameters"]:
        parameter["schema"] = _simplify_schema(parameter["schema"])
        if parameter["in"] == "path":
            parameter["name"] = to_camel(parameter["name"])
            if parameter["name"].endswith("Id"):
                parameter["schema"]["format"] = "uuid"
    return operation
