import io

from PIL import ExifTags, Image

GPS_LATITUDE = (38.0, 42.0, 50.04)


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
