import codecs
from datetime import date

import pytest

from staycall.place_management.calendar_sync.errors import FeedError
from staycall.place_management.calendar_sync.parsing import parse_nights
from staycall.place_management.tests.factories import build_calendar, build_event

TWO_NIGHTS = build_calendar(build_event("20270710", "20270712"))


def parse(content, time_zone="Europe/Lisbon"):
    nights = parse_nights(
        content, time_zone=time_zone, first_night=date(2027, 6, 1), last_night=date(2028, 5, 31)
    )
    return [night.isoformat() for night in sorted(nights)]


def get_error_code(content):
    with pytest.raises(FeedError) as error:
        parse(content)
    return error.value.code


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TWO_NIGHTS, id="CRLF"),
        pytest.param(TWO_NIGHTS.replace(b"\r\n", b"\n"), id="LF"),
        pytest.param(TWO_NIGHTS.replace(b"\r\n", b"\r"), id="CR"),
        pytest.param(TWO_NIGHTS.replace(b"\r\n", b"\r\r\n"), id="CRCRLF"),
        pytest.param(TWO_NIGHTS.replace(b"\r\n", b" \r\n"), id="trailing spaces"),
        pytest.param(codecs.BOM_UTF8 + TWO_NIGHTS, id="byte order mark"),
        pytest.param(TWO_NIGHTS + b"\r\n\r\n  \r\n", id="trailing blank lines"),
        pytest.param(TWO_NIGHTS.rstrip(), id="no final newline"),
        pytest.param(TWO_NIGHTS.decode().encode("cp1252"), id="Windows-1252"),
    ],
)
def test_check_out_day_is_not_a_night(content):
    assert parse(content) == ["2027-07-10", "2027-07-11"]


def test_unsorted_and_overlapping_events_are_merged():
    content = build_calendar(
        build_event("20270720", "20270721"),
        build_event("20270710", "20270713"),
        build_event("20270711", "20270712"),
    )

    assert parse(content) == ["2027-07-10", "2027-07-11", "2027-07-12", "2027-07-20"]


def test_midnight_utc_means_that_date_in_any_zone():
    content = build_calendar("DTSTART:20270710T000000Z\nDTEND:20270711T000000Z")

    assert parse(content, "America/Los_Angeles") == ["2027-07-10"]


def test_other_times_take_the_date_at_the_place():
    content = build_calendar("DTSTART:20270711T010000Z\nDTEND:20270711T180000Z")

    assert parse(content, "America/Los_Angeles") == ["2027-07-10"]


@pytest.mark.parametrize(
    "event",
    [
        "DTSTART;VALUE=DATE:20270710",
        "DTSTART:20270710\nDTEND:20270710",
        "DTSTART;VALUE=DATE:20270710\nDURATION:P1D",
        "DTSTART:20270710T100000\nDTEND:20270710T120000",
        "DTSTART;TZID=Europe/Lisbon:20270710T150000\nDTEND;TZID=Europe/Lisbon:20270711T110000",
    ],
    ids=["no end", "end equals start", "duration", "within a day", "check-in and check-out hours"],
)
def test_event_covers_one_night(event):
    assert parse(build_calendar(event)) == ["2027-07-10"]


def test_nights_are_clipped_to_the_calendar():
    nights = parse(build_calendar(build_event("19700101", "99991231")))

    assert (nights[0], nights[-1], len(nights)) == ("2027-06-01", "2028-05-31", 366)


def test_cancelled_event_blocks_nothing():
    assert parse(build_calendar(build_event("20270710", "20270712") + "\nSTATUS:CANCELLED")) == []


def test_calendar_without_events_blocks_nothing():
    assert parse(build_calendar()) == []


@pytest.mark.parametrize("rule", ["RRULE:FREQ=WEEKLY", "RDATE;VALUE=DATE:20270801"])
def test_recurring_event_is_refused(rule):
    content = build_calendar(f"{build_event('20270710', '20270712')}\n{rule}")

    assert get_error_code(content) == "recurring_events"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<!doctype html><html><body>Sign in</body></html>",
        b"BEGIN:VCARD\r\nEND:VCARD\r\n",
        TWO_NIGHTS.removesuffix(b"END:VCALENDAR\r\n"),
        build_calendar("SUMMARY:No dates"),
        build_calendar(build_event("20270231", "20270301")),
        build_calendar(build_event("20270710", "soon")),
        build_calendar(build_event("20270712", "20270710")),
    ],
    ids=["empty", "HTML", "vCard", "truncated", "no start", "bad start", "bad end", "reversed"],
)
def test_unreadable_content_is_refused(content):
    assert get_error_code(content) == "invalid_calendar"
