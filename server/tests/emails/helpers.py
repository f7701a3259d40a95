def find_part(email, content_type):
    parts = (part for part in email.message.walk() if part.get_content_type() == content_type)
    return next(parts, None)
