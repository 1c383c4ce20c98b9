"""Entry point for the Celery worker and beat."""

from pitchoun.app import create_app
from pitchoun.tasks import create_celery_app

celery = create_celery_app(create_app())
