"""The operations and inputs that openapi.yaml declares."""

from dataclasses import dataclass, field
from pathlib import Path

import yaml

SCHEMA_PATH = Path(__file__).parents[2] / "openapi.yaml"

_document = yaml.safe_load(SCHEMA_PATH.read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Input:
    """A query parameter or a top-level field of a JSON body. A list has the type of its items."""

    operation_id: str
    name: str
    location: str
    type: str
    format: str | None
    is_list: bool
    choices: list[str] = field(compare=False)

    def __str__(self):
        return f"{self.operation_id}.{self.name}"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    inputs: list[Input]


def _resolve_schema(schema):
    if "allOf" in schema:
        return _resolve_schema(schema["allOf"][0])
    if "$ref" in schema:
        return _document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def _build_input(operation_id, name, location, schema):
    is_list = schema.get("type") == "array"
    schema = _resolve_schema(schema["items"] if is_list else schema)
    return Input(
        operation_id=operation_id,
        name=name,
        location=location,
        type=schema["type"],
        format=schema.get("format"),
        is_list=is_list,
        choices=schema.get("enum", []),
    )


def _list_inputs(definition):
    operation_id = definition["operationId"]
    inputs = [
        _build_input(operation_id, parameter["name"], "query", parameter["schema"])
        for parameter in definition.get("parameters", [])
        if parameter["in"] == "query"
    ]
    if body := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        properties = _resolve_schema(body["schema"])["properties"]
        inputs += [
            _build_input(operation_id, name, "body", schema) for name, schema in properties.items()
        ]
    return inputs


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, _list_inputs(definition))
    for path, definitions in _document["paths"].items()
    for method, definition in definitions.items()
}
