"""The production entry of the job worker: `celery --app heartwood.worker worker --beat`."""

from heartwood.database import create_database_engine
from heartwood.jobs.app import create_celery_app
from heartwood.settings import Settings
from heartwood.startup import load_settings, require_database

settings = load_settings(Settings)
require_database(settings.database_url)

app = create_celery_app(settings, create_database_engine(settings.database_url))
