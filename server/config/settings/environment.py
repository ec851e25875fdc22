from pathlib import Path

import environ

env = environ.Env()

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
