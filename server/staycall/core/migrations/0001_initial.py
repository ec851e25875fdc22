from django.db import migrations, models

# Overwrites the first 48 bits of a random UUID with the Unix time in milliseconds, and turns version 4
# into 7. All rows of one statement share the time: the fan-out reads places in order of position, and
# ids that followed that order would disclose it.
CREATE_UUID_V7_FUNCTION = """
CREATE FUNCTION generate_uuid_v7() RETURNS uuid LANGUAGE sql VOLATILE AS $$
  SELECT encode(
    set_bit(set_bit(
      overlay(
        uuid_send(gen_random_uuid())
        PLACING substring(int8send((date_part('epoch', statement_timestamp()) * 1000)::bigint) FROM 3)
        FROM 1 FOR 6
      ), 52, 1), 53, 1),
    'hex')::uuid
$$
"""


class Migration(migrations.Migration):
    initial = True

    operations = [
        migrations.RunSQL(CREATE_UUID_V7_FUNCTION, "DROP FUNCTION generate_uuid_v7"),
        migrations.CreateModel(
            name="RateLimitCounter",
            fields=[
                ("key", models.TextField(primary_key=True, serialize=False)),
                ("count", models.PositiveIntegerField()),
                ("expires_at", models.DateTimeField()),
            ],
        ),
        migrations.RunSQL(
            "ALTER TABLE core_ratelimitcounter SET UNLOGGED",
            "ALTER TABLE core_ratelimitcounter SET LOGGED",
        ),
    ]
