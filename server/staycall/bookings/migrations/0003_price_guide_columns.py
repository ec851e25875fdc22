from django.db import migrations, models

FILL_COLUMNS = """
UPDATE bookings_booking booking
SET guest_count = request.adults + request.children,
    unit_x = cosd(place.approximate_lat) * cosd(place.approximate_lng),
    unit_y = cosd(place.approximate_lat) * sind(place.approximate_lng),
    unit_z = sind(place.approximate_lat)
FROM stay_requests_stayrequest request, places_place place
WHERE request.id = booking.request_id AND place.id = booking.place_id
"""


class Migration(migrations.Migration):
    dependencies = [("bookings", "0002_calendar_sync")]

    operations = [
        migrations.AddField(
            "booking",
            "guest_count",
            models.PositiveSmallIntegerField(default=0),
            preserve_default=False,
        ),
        *(
            migrations.AddField(
                "booking", name, models.FloatField(default=0), preserve_default=False
            )
            for name in ("unit_x", "unit_y", "unit_z")
        ),
        migrations.AddIndex(
            "booking",
            models.Index(
                name="booking_price_guide",
                fields=["guest_count", "unit_z", "unit_x", "unit_y"],
                include=["currency", "created_at", "nightly_minor", "host"],
                condition=~models.Q(state="cancelled"),
            ),
        ),
        migrations.RunSQL(FILL_COLUMNS, migrations.RunSQL.noop),
    ]
