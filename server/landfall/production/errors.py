class ConfigurationError(Exception):
    """The process cannot start. The message names the cause and holds no secret."""
