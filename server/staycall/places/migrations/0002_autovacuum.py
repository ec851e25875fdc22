from django.db import migrations


class Migration(migrations.Migration):
    """Vacuum after 1% of the places change, not 20%.

    Reach is an index-only scan, which reads the table for each page changed since the last vacuum.
    """

    dependencies = [("places", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE places_place SET"
            " (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01)",
            "ALTER TABLE places_place RESET"
            " (autovacuum_vacuum_scale_factor, autovacuum_vacuum_insert_scale_factor)",
        ),
    ]
