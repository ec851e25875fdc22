def get_error(response):
    """Return the status, code and field of a response's first error."""
    error = response.json()["errors"][0]
    return response.status_code, error["code"], error["attr"]
