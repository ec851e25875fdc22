from staycall.messaging.services import send_message


def send_as_host(response, body="Hello"):
    return send_message(sender=response.host, response_id=response.id, body=body)


def send_as_traveller(response, body="Hello"):
    return send_message(sender=response.request.traveller, response_id=response.id, body=body)
