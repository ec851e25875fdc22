from staycall.core.mail import Mail, MailAction, send_branded_mail

MAIL = Mail(
    subject="Booked:\r\nTom & <b>Jo</b>",
    heading="You're booked",
    paragraphs=["Hosted by Tom & <b>Jo</b>."],
    details=[("Place", "<i>Loft</i>")],
    action=MailAction("Open", "https://staycall.example/open/trips"),
)


def test_text_part_keeps_user_text_as_typed(mailoutbox):
    send_branded_mail("maya@example.com", MAIL)

    assert mailoutbox[0].body.strip().split("\n\n") == [
        "You're booked",
        "Hosted by Tom & <b>Jo</b>.",
        "Place: <i>Loft</i>",
        "Open:\nhttps://staycall.example/open/trips",
        "Staycall",
    ]


def test_html_part_escapes_user_text(mailoutbox):
    send_branded_mail("maya@example.com", MAIL)

    html = mailoutbox[0].alternatives[0].content
    assert "Hosted by Tom &amp; &lt;b&gt;Jo&lt;/b&gt;." in html
    assert "<b>" not in html
    assert "<i>" not in html


def test_subject_is_one_line(mailoutbox):
    send_branded_mail("maya@example.com", MAIL)

    assert mailoutbox[0].subject == "Booked: Tom & <b>Jo</b>"
