def test_countries_are_in_alphabetical_order_ignoring_accents(create_client, traveller):
    countries = create_client(traveller).get("/countries").json()

    names = [country["name"] for country in countries[:3]]
    assert names == ["Afghanistan", "Åland Islands", "Albania"]


def test_country_has_its_currency_and_phone_format(create_client, traveller):
    countries = create_client(traveller).get("/countries").json()

    assert {
        "code": "PT",
        "name": "Portugal",
        "currency": "EUR",
        "calling_code": 351,
        "example_phone": "912 345 678",
    } in countries


def test_about_gives_the_configured_links_without_a_token(client, settings):
    settings.TERMS_URL = "https://example.com/terms"
    settings.PRIVACY_URL = ""

    about = client.get("/about").json()

    assert (about["terms_url"], about["privacy_url"]) == ("https://example.com/terms", None)
