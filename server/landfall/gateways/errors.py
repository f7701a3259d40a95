class GatewayUnavailableError(Exception):
    """A gateway gave no definite answer.

    The operation may or may not have taken effect. Repeat it, or look it up, under the same key.
    The message is logged, so it must not contain personal data or secrets.
    """
