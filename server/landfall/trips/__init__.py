"""Quotes for a trip through several countries."""
