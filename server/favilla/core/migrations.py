from alembic import command
from alembic.config import Config


def migrate_database(database_url: str) -> None:
    """Apply the migrations that the package holds, as `alembic upgrade head` does."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "favilla:migrations")
    command.upgrade(config, "head")
