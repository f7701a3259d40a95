from landfall.gateways.errors import GatewayUnavailableError


class SwitchableGateway:
    """Base of the fakes: while `is_available` is false, every call fails and has no effect."""

    is_available = True

    def require_availability(self) -> None:
        if not self.is_available:
            raise GatewayUnavailableError(f"{type(self).__name__}.is_available is false")
