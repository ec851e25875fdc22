import csv
import time
from pathlib import Path

import phonenumbers
import pytest
from hypothesis import given
from hypothesis import strategies as st

from staycall.core.masking import mask_contacts

# A language model wrote and labelled these sentences.
with (Path(__file__).parent / "masking_cases.csv").open(encoding="utf-8") as cases_file:
    CASES = [(row["text"], row["expected_masked"] == "true") for row in csv.DictReader(cases_file)]


@pytest.mark.parametrize(("text", "expected_masked"), CASES)
def test_labelled_sentence_has_the_same_result_in_every_region(text, expected_masked):
    regions = [*phonenumbers.SUPPORTED_REGIONS, ""]

    results = {mask_contacts(text, region=region) != text for region in regions}

    assert results == {expected_masked}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Call (+351) 912 345 678, please.", "Call •••••, please."),
        ("Call 912 345 678 2 days before", "Call ••••• 2 days before"),
        ("On 12.03.2027 912345678", "On 12.03.2027 •••••"),
        ("912 345 678 €50", "••••• €50"),
        ("9️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣ ok", "••••• ok"),
        ("Try nine one two three four five six seven eight.", "Try •••••."),
        ("Mail o'brien@example.ie or ring 912345678!", "Mail ••••• or ring •••••!"),
        ("It is ana [at] example [dot] co [dot] uk.", "It is •••••."),
        ("It is ana at gmail.com!", "It is •••••!"),
        ("メールはana@example.comです", "メールは•••••です"),
        ("Ｏｌá 👩‍👩‍👧 ½ 912345678", "Ｏｌá 👩‍👩‍👧 ½ •••••"),
    ],
)
def test_only_the_contact_is_replaced(text, expected):
    assert mask_contacts(text, region="PT") == expected


@pytest.mark.parametrize(
    "number", ["06.12.11.12.27", "+33 6 12 03 2027", "8 (3012) 12-03-27", "213 456 000"]
)
def test_number_that_contains_a_date_or_round_amount_is_masked(number):
    assert mask_contacts(number, region="PT") == "•••••"


@pytest.mark.parametrize(
    "text",
    [
        "03/12/2027-03/15/2027 works",
        "2027-07-10/2027-07-13",
        "Flights FR8342/FR8343 on 12-15/03/2027",
        "Open 9.00-12.30 14.00-18.00",
        "It costs 125.000.000 VND a month",
        "Between 1.200.000 - 1.500.000",
        "85.50 - 120.50 per night",
        "Beverly Hills, CA 90210-1234",
        "Rua Augusta 123 1100-148 Lisboa",
        "We arrive at some point in the evening",
    ],
)
def test_dates_prices_and_postcodes_are_kept(text):
    assert mask_contacts(text, region="PT") == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Call 912 345\n678 today", "Call ••••• today"),
        ("912\r\n345 \r\n\r\n678", "•••••"),
        ("9\n1\n2\n3\n4\n5\n6\n7\n8", "•••••"),
        ("+44 20\n7946 0958", "•••••"),
    ],
)
def test_valid_number_split_by_line_breaks_is_masked(text, expected):
    assert mask_contacts(text, region="PT") == expected


@pytest.mark.parametrize(
    "text",
    [
        "Prices:\n85\n95\n110\n130",
        "Gate 9123\n12.03.2027\n45678 is the door",
        "Rua Augusta 91\n2750-642 Cascais",
        "Wi-Fi 12345678\n2. Take the lift",
    ],
)
def test_unrelated_numbers_on_consecutive_lines_are_kept(text):
    assert mask_contacts(text, region="PT") == text


def test_complete_number_does_not_absorb_the_next_line():
    assert mask_contacts("030 23125123\n2 adults", region="DE") == "•••••\n2 adults"


@pytest.mark.parametrize(("region", "expected"), [("DK", "•••••"), ("PT", "32 12 34 56")])
def test_short_national_number_is_masked_in_its_own_region(region, expected):
    assert mask_contacts("32 12 34 56", region=region) == expected


@pytest.mark.parametrize("region", sorted(phonenumbers.SUPPORTED_REGIONS))
def test_example_number_of_each_region_is_masked(region):
    number = phonenumbers.example_number(region)
    national = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
    international = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)

    assert set(mask_contacts(national, region=region)) == {"•"}
    assert set(mask_contacts(international, region="PT")) == {"•"}


@given(st.text(st.sampled_from("0123456789 +-.@()ab\u200b＋９") | st.characters()))
def test_result_is_never_longer_than_the_text(text):
    assert len(mask_contacts(text, region="LU")) <= len(text)


@pytest.mark.parametrize(
    "unit", ["1", "1 ", "1\n", "a", "a.", "a@", "a dot ", "12.03.", "(1)", "田"]
)
def test_time_is_linear_in_the_length(unit):
    def measure_seconds(repeat_count):
        started_at = time.process_time()
        mask_contacts(unit * repeat_count, region="DE")
        return time.process_time() - started_at

    # Quadratic time would give a ratio of 400.
    assert measure_seconds(10_000) < 100 * measure_seconds(500)
