"""Local servers that expose the fake gateways over the contracts in docs/gateways.md."""
