import io
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser, JSONParser

from staycall.core.errors import PayloadTooLargeError

MAX_JSON_BODY_BYTES = 256 * 1024


class BoundedJSONParser(BaseParser):
    """Refuses a body over MAX_JSON_BODY_BYTES, or one nested deeper than Python can parse.

    It is no subclass of JSONParser, for which DRF reads the whole body into memory first.
    """

    media_type = JSONParser.media_type

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise PayloadTooLargeError("A JSON body can be at most 256 KB.", code="body_too_large")
        try:
            return JSONParser().parse(io.BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
