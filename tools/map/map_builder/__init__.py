"""Builds the vector tiles that the app bundles. The format is described in docs/map.md."""
