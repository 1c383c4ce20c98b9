"""Entry point for gunicorn."""

import gc

from pitchoun.app import create_app
from pitchoun.extensions import socketio
from pitchoun.realtime.connections import poll_revoked_sessions

app = create_app()
socketio.start_background_task(poll_revoked_sessions, app)
# Exempts the objects created at import from garbage collections, which otherwise stall requests.
gc.freeze()
