import io

from PIL import ExifTags, Image

GPS_LATITUDE = (38.0, 42.0, 50.04)


def build_calendar(*events):
    """Return an iCalendar document. Each event is a string of its content lines."""
    components = "".join(f"BEGIN:VEVENT\n{event}\nEND:VEVENT\n" for event in events)
    document = f"BEGIN:VCALENDAR\nVERSION:2.0\n{components}END:VCALENDAR\n"
    return document.replace("\n", "\r\n").encode()


def build_event(check_in, check_out):
    return f"DTSTART;VALUE=DATE:{check_in}\nDTEND;VALUE=DATE:{check_out}\nSUMMARY:Réservée"


def build_gps_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: GPS_LATITUDE,
    }
    return exif


def build_image_file(image=None, image_format="JPEG", **save_options):
    file = io.BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(file, image_format, **save_options)
    file.seek(0)
    file.name = "photo"
    return file
