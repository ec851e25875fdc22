#!/usr/bin/env python
"""Django's command line with development settings."""

import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    repository_root = Path(__file__).resolve().parents[2]
    sys.path[0:1] = [str(repository_root), str(repository_root / "server")]
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.server.settings"
    execute_from_command_line(sys.argv)
