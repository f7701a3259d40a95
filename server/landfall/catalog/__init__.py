"""Destinations and plans: what the store sells."""
