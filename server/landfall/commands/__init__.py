"""The subcommands of `landfall`."""
