"""A ray tracer for randomized pétanque scenes with exact labels."""
