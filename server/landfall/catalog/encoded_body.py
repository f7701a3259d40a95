"""A JSON response that is serialized, compressed and hashed once for many requests."""

import gzip
import hashlib

from fastapi import Request, Response
from pydantic import BaseModel

from landfall.compression import accepts_gzip


class EncodedBody:
    def __init__(self, body: BaseModel) -> None:
        self._content = body.model_dump_json().encode()
        self._gzip_content = gzip.compress(self._content, mtime=0)
        self._entity_tag = f'"{hashlib.sha256(self._content).hexdigest()[:32]}"'
        self._headers = {
            # The tag is weak because it stands for both encodings.
            "ETag": f"W/{self._entity_tag}",
            "Cache-Control": "no-cache",
            "Vary": "Accept-Encoding",
        }

    def build_response(self, request: Request) -> Response:
        known_tags = request.headers.get("if-none-match", "")
        if self._entity_tag in known_tags or known_tags == "*":
            return Response(status_code=304, headers=self._headers)
        if accepts_gzip(request.headers):
            headers = self._headers | {"Content-Encoding": "gzip"}
            return Response(self._gzip_content, headers=headers, media_type="application/json")
        return Response(self._content, headers=self._headers, media_type="application/json")
