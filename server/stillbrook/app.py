"""The application factory of the HTTP API."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from stillbrook import health
from stillbrook.api.errors import register_error_handlers
from stillbrook.auth import routes as auth_routes
from stillbrook.auth.tokens import configure_tokens
from stillbrook.backup import routes as backup_routes
from stillbrook.catalog import routes as catalog_routes
from stillbrook.catalog.middleware import UnchangedCatalogMiddleware
from stillbrook.resources import attach_resources, create_resources
from stillbrook.settings import Settings, load_settings


def create_app(settings: Settings | None = None) -> Flask:
    """Build the API. `settings` defaults to the environment."""
    settings = settings or load_settings(Settings)
    app = create_routing_app()
    attach_resources(app, create_resources(settings))
    configure_tokens(app, settings)
    register_error_handlers(app)
    app.wsgi_app = UnchangedCatalogMiddleware(  # type: ignore[method-assign]
        ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0),
        settings.catalog_output_directory,
    )
    return app


def create_routing_app() -> Flask:
    """Build an app with the routes alone, which is all that the OpenAPI document needs."""
    app = Flask("stillbrook", static_folder=None)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(catalog_routes.blueprint)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(backup_routes.blueprint)
    return app
