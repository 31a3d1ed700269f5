"""The API's operations, as the committed OpenAPI file describes them."""

import json
from dataclasses import dataclass

from beatline.media.models import MEDIA_URL_PREFIX
from tests.support.environment import REPOSITORY_ROOT

DOCUMENT = json.loads((REPOSITORY_ROOT / "server" / "openapi.json").read_text())


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def is_reference(schema):
    """Return whether a value of `schema` names records, by id or by media URL."""
    if schema.get("format") == "uuid" or MEDIA_URL_PREFIX in schema.get("pattern", ""):
        return True
    if "items" in schema:
        return is_reference(schema["items"])
    return any(is_reference(variant) for variant in schema.get("anyOf", []))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return f"{self.method} {self.path}"

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    @property
    def references(self):
        """The location and name of each path, query or JSON body field that names a record."""
        content = self.definition.get("requestBody", {}).get("content", {})
        body_schema = resolve_schema(content.get("application/json", {}).get("schema", {}))
        fields = [
            *((field["in"], field["name"], field["schema"]) for field in self.parameters),
            *(("body", name, schema) for name, schema in body_schema.get("properties", {}).items()),
        ]
        return [(location, name) for location, name, schema in fields if is_reference(schema)]


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
