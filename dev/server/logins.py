"""The test logins. They exist only in a seeded development database."""

TRAVELLER_EMAIL = "traveller@staycall.example"
HOST_EMAIL = "host@staycall.example"
STAFF_EMAIL = "staff@staycall.example"
PASSWORD = "staycall-dev"

# A bearer token of the traveller, for calling the API by hand.
FIXED_TOKEN = "staycall-development-traveller-token"
