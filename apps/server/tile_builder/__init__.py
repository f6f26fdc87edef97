"""Renders the bundled map tiles of one city from OpenStreetMap data."""
