from staycall.reviews.services import create_review


def review_place(booking, stars=5, body="A quiet, bright flat."):
    return create_review(author=booking.traveller, booking_id=booking.id, stars=stars, body=body)


def review_guest(booking, stars=4, body="Left it spotless."):
    return create_review(author=booking.host, booking_id=booking.id, stars=stars, body=body)
