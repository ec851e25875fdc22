def build_calendar(*events):
    """Return an iCalendar document. Each event is a string of its content lines."""
    components = "".join(f"BEGIN:VEVENT\n{event}\nEND:VEVENT\n" for event in events)
    document = f"BEGIN:VCALENDAR\nVERSION:2.0\n{components}END:VCALENDAR\n"
    return document.replace("\n", "\r\n").encode()


def build_event(check_in, check_out):
    return f"DTSTART;VALUE=DATE:{check_in}\nDTEND;VALUE=DATE:{check_out}\nSUMMARY:Réservée"
