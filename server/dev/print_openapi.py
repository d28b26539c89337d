"""Prints the OpenAPI document: `python -m dev.print_openapi`."""

import json

from dev.app import create_dev_app

if __name__ == "__main__":
    print(json.dumps(create_dev_app().openapi(), indent=2))
