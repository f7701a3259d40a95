"""Prints the OpenAPI document: `python -m landfall.openapi`."""

import json

from landfall.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
