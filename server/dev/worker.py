"""The dev entry of the job worker and its scheduler: `python -m dev.worker`."""

from dev.databases import prepare_database
from dev.settings import DevSettings
from heartwood.database import create_database_engine
from heartwood.jobs.app import create_celery_app
from heartwood.startup import load_settings

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    prepare_database(settings.database_url)
    app = create_celery_app(settings, create_database_engine(settings.database_url))
    app.worker_main(["--quiet", "worker", "--beat", "--pool", "solo"])
