"""What only a deployed process needs: the environment, the real gateways and the logs."""
