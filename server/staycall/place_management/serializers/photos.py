from typing import Any

from rest_framework import serializers

from staycall.place_management.services.photos import MAX_PHOTOS_PER_PLACE


class PhotoUploadInputSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(help_text="JPEG, HEIC, PNG, WebP or AVIF; 15 MB, 50 megapixels.")


class PhotoOrderInputSerializer(serializers.Serializer[Any]):
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_PHOTOS_PER_PLACE,
        help_text="Every photo of the place, the cover first.",
    )
