"""Synthetic scenes, training and export of the boule and jack detector."""
