import uuid

from django.db import models
from django.db.models.functions import Cos, Radians, Sin


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


def _generate_column(expression: models.Expression) -> models.GeneratedField:
    return models.GeneratedField(
        expression=expression, output_field=models.FloatField(), db_persist=True
    )


class PositionedModel(UuidModel):
    """A record with a map pin.

    The pin is also stored as a unit vector, so that a distance test is one dot product and has no
    special case at the antimeridian or the poles.
    """

    lat = models.FloatField()
    lng = models.FloatField()
    unit_x = _generate_column(Cos(Radians("lat")) * Cos(Radians("lng")))
    unit_y = _generate_column(Cos(Radians("lat")) * Sin(Radians("lng")))
    unit_z = _generate_column(Sin(Radians("lat")))
    time_zone = models.TextField(help_text="IANA name of the zone at the pin.")
    city_name = models.TextField(blank=True, help_text="Empty when no city is near the pin.")

    class Meta:
        abstract = True


class RatedModel(models.Model):
    """The average and count of a subject's published reviews."""

    rating_avg = models.DecimalField(max_digits=3, decimal_places=2, null=True, blank=True)
    rating_count = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True


class RateLimitCounter(models.Model):
    """The calls made under one key in the current window. The table is unlogged."""

    key = models.TextField(primary_key=True)
    count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
