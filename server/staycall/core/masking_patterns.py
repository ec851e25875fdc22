"""The regular expressions of `masking`. They expect ASCII digits, dashes and spaces."""

import re
from datetime import UTC, datetime

# Latin, Greek and Cyrillic. Scripts written without spaces are matched apart from these, so that
# an address does not absorb the sentence around it.
_ALPHABETIC = r"a-z\u00c0-\u052f\u1e00-\u1eff"
_LOCAL_CHARACTER = rf"[{_ALPHABETIC}0-9_%+.'-]"
_OTHER_SCRIPT_LETTER = rf"[^\W{_ALPHABETIC}0-9_]"
_SPELLED_DOT = r"(?:[ ]?[(\[{<](?:dot|\.)[)\]}>][ ]?|[ ](?:dot|punto|ponto|punkt)[ ])"
_LOCAL_PART = rf"""
    (?: (?<![{_ALPHABETIC}0-9]) [{_ALPHABETIC}0-9_] {_LOCAL_CHARACTER}{{0,63}}+
        (?: {_SPELLED_DOT} {_LOCAL_CHARACTER}{{1,64}}+ ){{0,3}}
      | {_OTHER_SCRIPT_LETTER}{{1,16}}+ (?=@) )
"""
_LABEL = rf"(?:[{_ALPHABETIC}0-9-]{{1,63}}+|{_OTHER_SCRIPT_LETTER}{{1,63}}+)"
_ANY_DOT = rf"(?:{_SPELLED_DOT}|[ ]\.[ ]?|\.)"
_DISGUISED_AT = r"(?:[ ]?(?:@|[(\[{<](?:at|@)[)\]}>])[ ]?|[ ]arroba[ ])"
_COMMON_SUFFIX = r"(?:com|net|org|edu|info|mail|email|[a-z]{2})(?![a-z])"
_MAIL_PROVIDER = r"(?:gmail|googlemail|hotmail|outlook|yahoo|icloud|protonmail|gmx|yandex|aol)"

EMAIL_ADDRESS = re.compile(
    rf"""
    {_LOCAL_PART}
    (?: @ (?:{_LABEL}\.){{1,8}} [{_ALPHABETIC}]{{2,24}}
      | {_DISGUISED_AT} (?:{_LABEL}{_ANY_DOT}){{1,4}} {_COMMON_SUFFIX}
      | {_DISGUISED_AT} {_MAIL_PROVIDER} \b
      # A plain "at" needs a second sign, because "book at booking.com" is no address.
      | [ ]at[ ] (?:{_LABEL}{_SPELLED_DOT}){{1,4}} {_COMMON_SUFFIX}
      | [ ]at[ ] {_MAIL_PROVIDER} (?:{_ANY_DOT}{_COMMON_SUFFIX}){{1,2}} )
    """,
    re.IGNORECASE | re.VERBOSE,
)

_DIGIT_GROUP = r"(?:\(\+?\d{1,5}(?:[ -]\d{1,4})?\)|\d++)"
# A comma, a line break and a full stop before a space end a number.
_GROUP_SEPARATOR = r"(?:(?!\.[ ]\d)[ \t._*/·|~-]){0,3}"

DIGIT_RUN = re.compile(rf"(?:(?<!\d)\+[ ]?)?{_DIGIT_GROUP}(?:{_GROUP_SEPARATOR}{_DIGIT_GROUP})*+")

_LINE_BREAK = r"[ -]?(?:\r?\n){1,2}[ ]?"

MULTILINE_DIGIT_RUN = re.compile(rf"{DIGIT_RUN.pattern}(?:{_LINE_BREAK}{DIGIT_RUN.pattern})*+")

_DIGIT_WORD = r"(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)"

SPELLED_DIGITS = re.compile(
    rf"\b{_DIGIT_WORD}(?:[ ,-]{{1,2}}{_DIGIT_WORD}\b){{8,}}+", re.IGNORECASE
)

_DAY = r"(?:3[01]|[12]\d|0?[1-9])"
_MONTH = r"(?:1[0-2]|0?[1-9])"
_YEAR = r"(?:19|20)\d\d"
# Only recent and coming years, because 20.12.34 is a phone number in some regions.
_SHORT_YEAR = "|".join(str(year)[2:] for year in range(2020, datetime.now(UTC).year + 4))
_DATE = rf"""
    (?: {_YEAR} [./-] {_MONTH} [./-] {_DAY}
      | (?: {_DAY} [./-] {_MONTH} | {_MONTH} [./-] {_DAY} ) [./-] {_YEAR}
      | (?: {_DAY} [./] {_MONTH} | {_MONTH} / {_DAY} ) (?: [./] (?:{_SHORT_YEAR}) )?
      # After an area code, these two forms are the rest of a phone number.
      | (?<![\d)][ ]) {_DAY} (?: - {_MONTH} - (?:{_SHORT_YEAR}) | [ ] {_MONTH} [ ] {_YEAR} ) )
"""
_DATES = rf"(?: (?: {_DATE} | {_DAY} ) \.? - | {_YEAR}-\d\d-\d\d / )? {_DATE}"

_HOUR = r"(?:2[0-4]|[01]?\d)"
_TIME = rf"{_HOUR} [:h.] [0-5]\d (?: :[0-5]\d )?"
_TIMES = rf"(?: {_TIME} (?: [/-] {_TIME} )? | (?<!\d[ ]) [01]\d[03]0 - [012]\d[03]0 (?![ ]\d\d) )"
_YEARS = r"(?<!\d[ ]) 20[2-4]\d [/-] 20[2-4]\d"

_CURRENCY = r"""
    (?: [$€£¥₩₫₹₺₽₱฿円元원] | (?<![A-Za-z])
        (?: USD|EUR|GBP|JPY|CNY|INR|IDR|VND|COP|KRW|IRR|UZS|LAK|PYG|CLP|ARS|HUF|BRL|MXN|THB|CHF
          | (?i: rp|rs|kr|euros?|dollars?|pounds?|pesos?|rupiah|rupees?|dong|yen|won ) )
        (?![A-Za-z]) )
"""
_ROUND_AMOUNT = r"[1-9]\d{0,2} (?: [ .,]?\d{3} ){0,2} [ .,]?000"
_AMOUNT = rf"(?: {_ROUND_AMOUNT} | [1-9]\d{{0,2}} (?: [ .,]?\d{{3}} )? (?: [.,]\d\d )? )"
_AMOUNTS = rf"{_AMOUNT} (?: [ ]?-[ ]? {_AMOUNT} )?"

_POSTCODE = r"""
    (?: (?<=\b[A-Z]{2}[ ]) \d{5}-\d{4}
      | (?<=〒) \d{3}-\d{4}
      | (?<![\d)]\d\d\d[ ]) (?<!\)[ ]) \d{4,5}-\d{3} (?=[ ][A-Z][a-z]) )
"""

# These matter only in regions whose phone numbers are as short as they are.
_SHORT_NUMBER = r"""
    (?: (?i: \b (?:code|pin|password|postcode|zip|cep) (?:[ ]\w{1,3})? :? [ ] ) \d{3,5} -? \d{0,3}
      | \b [A-Z]{2,3} [ ]? \d{3,4}
      | (?<![\d+]) (?<![\d)][ ._*/-]) (?: 20[2-4]\d | \d\d-\d\d | [1-9]\d{0,3}0000 ) )
    (?! [ ._*/-]{0,3} \(? \d )
"""

# Dates, times, prices and codes. They are removed before the search, so they join no digit run.
NON_PHONE_NUMBER = re.compile(
    rf"""
      {_SHORT_NUMBER}
    | {_CURRENCY} [ ]? {_AMOUNTS} (?! \d | [ .-]\d\d\d )
    | (?<![\d+]) (?<!\d[./-])
      (?: (?<!\d\d[ ]) {_AMOUNTS} [ ]? {_CURRENCY}
        | (?: {_DATES} | {_TIMES} | {_YEARS} | {_POSTCODE}
            | {_ROUND_AMOUNT} [ ]?-[ ]? {_ROUND_AMOUNT}
            | (?<!\d[ ]) [1-9]\d{{0,2}} \. \d\d )
          (?! \d | [./-]\d ) )
    """,
    re.VERBOSE,
)
