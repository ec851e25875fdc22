"""The production database backend."""
