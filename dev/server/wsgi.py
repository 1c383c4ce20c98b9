"""The API with CORS enabled, because the browser preview runs on another origin."""

from flask_cors import CORS

from pitchoun.wsgi import app

CORS(app, max_age=3600)
