from django.db import models

from staycall.bookings.models import Booking


class CalendarConflict(models.Model):
    """Records that the host was told of imported nights that overlap `booking`."""

    booking = models.OneToOneField(Booking, models.CASCADE, primary_key=True, related_name="+")

    def __str__(self) -> str:
        return str(self.booking_id)
