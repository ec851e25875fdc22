import pytest

from staycall.geo.cities import find_nearest_city, search_cities


def find_name_and_country(lat, lng):
    city = find_nearest_city(lat, lng)
    return (city.name, city.country) if city else None


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(38.697, -9.206, ("Lisbon", "PT"), id="Belem"),
        pytest.param(48.886, 2.343, ("Paris", "FR"), id="Montmartre"),
        pytest.param(40.758, -73.985, ("New York City", "US"), id="Manhattan"),
    ],
)
def test_district_is_named_after_its_city(lat, lng, expected):
    assert find_name_and_country(lat, lng) == expected


def test_town_outside_a_large_city_keeps_its_name():
    assert find_name_and_country(38.797, -9.39) == ("Sintra", "PT")


def test_large_city_beside_a_larger_one_keeps_its_name():
    assert find_name_and_country(35.44, 139.64) == ("Yokohama", "JP")


def test_large_city_does_not_extend_across_a_border():
    assert find_name_and_country(48.573, 7.815) == ("Kehl", "DE")


def test_countryside_is_named_after_the_closest_city():
    assert find_name_and_country(38.62, -7.95) == ("Évora", "PT")


def test_open_sea_has_no_city():
    assert find_nearest_city(0, -30) is None


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("lis", "Lisbon"),
        ("Lisboa", "Lisbon"),
        (" SAO-paulo ", "São Paulo"),
        ("lodz", "Łódź"),
        ("München", "Munich"),
        ("東京", "Tokyo"),
    ],
)
def test_search_ignores_case_accents_and_language(query, expected):
    assert search_cities(query)[0].name == expected


def test_search_ranks_an_exact_name_above_a_larger_city():
    assert [city.name for city in search_cities("porto")[:2]] == ["Porto", "Porto Alegre"]


def test_search_returns_at_most_eight_cities():
    assert len(search_cities("s")) == 8


@pytest.mark.parametrize("query", ["", " - ", "zzzzzz"])
def test_search_without_a_match_is_empty(query):
    assert search_cities(query) == []
