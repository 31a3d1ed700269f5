from importlib import import_module
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def import_all_models() -> None:
    """Register the tables of every package in `Base.metadata`."""
    for models_path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"beatline.{models_path.parent.name}.models")
