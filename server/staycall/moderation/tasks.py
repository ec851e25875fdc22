from staycall.moderation.mail import send_report_mail

__all__ = ["send_report_mail"]
