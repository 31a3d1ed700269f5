"""The API's routes and OpenAPI document. Neither depends on the settings."""

from importlib.metadata import version

from fastapi import FastAPI
from pydantic.json_schema import JsonSchemaValue, models_json_schema
from starlette.types import Lifespan

from beatline.app.error_handlers import add_error_handlers
from beatline.app.routers import ROUTERS
from beatline.core.errors import ErrorResponse, ValidationErrorResponse
from beatline.live.schemas import LiveMessage
from beatline.tracking.schemas import LocationBatch

PUBLIC_PATHS = ("/health", "/auth/login", "/auth/dashboard-login")


def complete_openapi_document(document: JsonSchemaValue) -> None:
    """Add what FastAPI cannot infer from the routes: authentication and two schemas."""
    components = document["components"]
    components["securitySchemes"] = {"bearerToken": {"type": "http", "scheme": "bearer"}}
    document["security"] = [{"bearerToken": []}]
    for path in PUBLIC_PATHS:
        for operation in document["paths"][path].values():
            operation["security"] = []

    _, extra_schemas = models_json_schema(
        [(LiveMessage, "serialization"), (LocationBatch, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    components["schemas"] = dict(sorted((extra_schemas["$defs"] | components["schemas"]).items()))


class BeatlineApi(FastAPI):
    def openapi(self) -> JsonSchemaValue:
        document = super().openapi()
        complete_openapi_document(document)
        return document


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = BeatlineApi(
        title="Beatline",
        version=version("beatline"),
        lifespan=lifespan,
        responses={422: {"model": ValidationErrorResponse}, "4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # Otherwise each request looks up three OpenTelemetry providers, and none is installed.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app
