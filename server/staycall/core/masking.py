"""Masks phone numbers and e-mail addresses in free text.

Every pattern has bounded or possessive repetition, so time is linear in the length of the text.
"""

import unicodedata
from collections.abc import Iterable, Iterator

import phonenumbers

from staycall.core import masking_patterns as patterns

MASK = "•••••"

# A number of unknown origin needs this many digits; amounts and door codes have fewer.
MIN_PHONE_DIGIT_COUNT = 9
MIN_INTERNATIONAL_DIGIT_COUNT = 7

# Zero-width characters and combining marks, which include the frame of a keycap emoji.
_IGNORED_CATEGORIES = frozenset({"Cf", "Me", "Mn"})

Span = tuple[int, int]


def mask_contacts(text: str, *, region: str) -> str:
    """Return `text` with each contact replaced by `MASK`; the result is never longer than `text`.

    `region` is the writer's ISO 3166 country code, or empty. Numbers shorter than
    MIN_PHONE_DIGIT_COUNT are recognised by that country's numbering plan.
    """
    normalized, source_indexes = _normalize_text(text)
    spans = [match.span() for match in patterns.EMAIL_ADDRESS.finditer(normalized)]
    spans += _find_phone_numbers(normalized, region)

    parts = []
    copied_until = 0
    for start, end in _merge_spans(spans):
        parts += [text[copied_until : source_indexes[start]], MASK[: end - start]]
        copied_until = source_indexes[end] if end < len(source_indexes) else len(text)
    return "".join([*parts, text[copied_until:]])


def _normalize_text(text: str) -> tuple[str, list[int]]:
    """Return `text` in the form that the patterns expect, and each character's index in `text`."""
    source_indexes = [
        index
        for index, character in enumerate(text)
        if unicodedata.category(character) not in _IGNORED_CATEGORIES
    ]
    return "".join(_normalize_character(text[index]) for index in source_indexes), source_indexes


def _normalize_character(character: str) -> str:
    if character.isascii():
        return character
    if character.isdigit():
        return str(unicodedata.digit(character))
    if unicodedata.category(character) == "Pd" or character in "\N{MINUS SIGN}ー":
        return "-"
    normalized = unicodedata.normalize("NFKC", character)
    return normalized if len(normalized) == 1 else character


def _find_phone_numbers(text: str, region: str) -> Iterator[Span]:
    searched_text = patterns.NON_PHONE_NUMBER.sub(lambda match: ";" * len(match[0]), text)
    for match in patterns.SPELLED_DIGITS.finditer(searched_text):
        yield match.span()
    for match in patterns.DIGIT_RUN.finditer(searched_text):
        digit_run = _strip_trailing_quantity(match[0], region)
        if _is_phone_number(digit_run, region):
            yield match.start(), match.start() + len(digit_run)
    for match in patterns.MULTILINE_DIGIT_RUN.finditer(searched_text):
        if _is_split_phone_number(match[0], region):
            yield match.span()


def _is_phone_number(digit_run: str, region: str) -> bool:
    return _is_long_number(digit_run) or _is_valid_number(digit_run, region)


def _is_split_phone_number(digit_run: str, region: str) -> bool:
    """Whether the lines of `digit_run` are one number. It must be valid, as a list is long too."""
    lines = digit_run.splitlines()
    number = "".join(digit_run.split())
    return (
        len(lines) > 1
        and _is_long_number(number)
        and _is_valid_number(number, region)
        and not any(_is_phone_number(line.strip(), region) for line in lines)
    )


def _strip_trailing_quantity(digit_run: str, region: str) -> str:
    """Drop the 2 of "912 345 678 2 days before", if only what precedes it is a valid number."""
    head, _, tail = digit_run.rpartition(" ")
    has_quantity = (
        len(tail) <= 2
        and _count_digits(head) >= MIN_PHONE_DIGIT_COUNT
        and _is_valid_number(head, region)
        and not _is_valid_number(digit_run, region)
    )
    return head if has_quantity else digit_run


def _is_long_number(digit_run: str) -> bool:
    min_count = MIN_INTERNATIONAL_DIGIT_COUNT if "+" in digit_run else MIN_PHONE_DIGIT_COUNT
    return _count_digits(digit_run) >= min_count


def _is_valid_number(digit_run: str, region: str) -> bool:
    """Whether `digit_run` is an assigned number as dialled in `region`, trunk prefix included."""
    if _count_digits(digit_run) < 4:
        return False
    matches = phonenumbers.PhoneNumberMatcher(digit_run, region or None, max_tries=1)
    return any(match.raw_string == digit_run for match in matches)


def _count_digits(text: str) -> int:
    return sum(map(str.isdigit, text))


def _merge_spans(spans: Iterable[Span]) -> list[Span]:
    merged: list[Span] = []
    for start, end in sorted(spans):
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return merged
