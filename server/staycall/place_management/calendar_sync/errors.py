from staycall.places.models import FeedErrorCode


class FeedError(Exception):
    """A feed could not be fetched or read. The message never holds its URL or its content."""

    def __init__(self, code: FeedErrorCode) -> None:
        super().__init__(code)
        self.code = code
