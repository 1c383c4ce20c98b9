"""Initial schema"""

import sqlalchemy as sa
from alembic import op

from pitchoun.geography import Cube

revision = "0001"
down_revision = None


def build_point_expression(lat_column: str, lng_column: str) -> sa.Computed:
    lat, lng = f"radians({lat_column})", f"radians({lng_column})"
    return sa.Computed(
        f"CASE WHEN {lat_column} IS NOT NULL THEN cube(ARRAY[6371.0 * cos({lat}) * cos({lng}), "
        f"6371.0 * cos({lat}) * sin({lng}), 6371.0 * sin({lat})]) END",
        persisted=True,
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_accounts_email_lower_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "towns",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("country_code", sa.String(length=2), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("point", Cube(), build_point_expression("lat", "lng"), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_towns")),
    )
    op.create_index("ix_towns_point", "towns", ["point"], unique=False, postgresql_using="gist")
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_email_codes_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_account_id"), "email_codes", ["account_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.String(length=40), nullable=False),
        sa.Column(
            "level",
            sa.Enum("beginner", "intermediate", "confirmed", "expert", name="level"),
            nullable=False,
        ),
        sa.Column("role", sa.Enum("pointer", "shooter", "both", name="role"), nullable=False),
        sa.Column("style", sa.String(length=140), nullable=False),
        sa.Column("discoverable", sa.Boolean(), nullable=False),
        sa.Column("approx_lat", sa.Double(), nullable=True),
        sa.Column("approx_lng", sa.Double(), nullable=True),
        sa.Column(
            "point", Cube(), build_point_expression("approx_lat", "approx_lng"), nullable=True
        ),
        sa.Column("locale", sa.Enum("en", "fr", name="locale"), nullable=False),
        sa.Column("referral_code", sa.String(length=8), nullable=False),
        sa.Column("referred_by", sa.String(length=8), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(approx_lat IS NULL) = (approx_lng IS NULL)",
            name=op.f("ck_profiles_complete_position"),
        ),
        sa.CheckConstraint(
            "char_length(display_name) >= 2", name=op.f("ck_profiles_display_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["auth_id"], ["accounts.id"], name=op.f("fk_profiles_auth_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["referred_by"],
            ["profiles.referral_code"],
            name=op.f("fk_profiles_referred_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_profiles_auth_id")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_profiles_referral_code")),
    )
    op.create_index(
        "ix_profiles_point",
        "profiles",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_where="discoverable",
    )
    op.create_index(op.f("ix_profiles_referred_by"), "profiles", ["referred_by"], unique=False)
    op.create_table(
        "town_names",
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("town_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_town_names_town_id")),
        sa.PrimaryKeyConstraint("search_text", "population", "town_id", name=op.f("pk_town_names")),
    )
    op.create_table(
        "fields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("address", sa.String(length=200), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("source", sa.Enum("user", "osm", name="fieldsource"), nullable=False),
        sa.Column("osm_id", sa.String(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("point", Cube(), build_point_expression("lat", "lng"), nullable=True),
        sa.CheckConstraint(
            "(source = 'osm') = (osm_id IS NOT NULL)", name=op.f("ck_fields_osm_id")
        ),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_fields_position")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["profiles.id"], name=op.f("fk_fields_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fields")),
        sa.UniqueConstraint("osm_id", name=op.f("uq_fields_osm_id")),
    )
    op.create_index(op.f("ix_fields_created_by"), "fields", ["created_by"], unique=False)
    op.create_index("ix_fields_point", "fields", ["point"], unique=False, postgresql_using="gist")
    op.create_index(
        "ix_fields_search_text",
        "fields",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "friendships",
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "requester_id <> addressee_id", name=op.f("ck_friendships_distinct_profiles")
        ),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["profiles.id"],
            name=op.f("fk_friendships_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["profiles.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("requester_id", "addressee_id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id"), "friendships", ["addressee_id"], unique=False
    )
    op.create_index(
        "uq_friendships_pair",
        "friendships",
        [
            sa.literal_column("LEAST(requester_id, addressee_id)"),
            sa.literal_column("GREATEST(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_table(
        "notification_prefs",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("reminders", sa.Boolean(), nullable=False),
        sa.Column("invitations", sa.Boolean(), nullable=False),
        sa.Column("feedback", sa.Boolean(), nullable=False),
        sa.Column("reminder_lead_min", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "reminder_lead_min BETWEEN 5 AND 1440", name=op.f("ck_notification_prefs_lead_range")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_notification_prefs_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_notification_prefs")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_sessions_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_profile_id"), "sessions", ["profile_id"], unique=False)
    op.create_table(
        "favorite_courts",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_favorite_courts_field_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_favorite_courts_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "field_id", name=op.f("pk_favorite_courts")),
    )
    op.create_index(
        op.f("ix_favorite_courts_field_id"), "favorite_courts", ["field_id"], unique=False
    )
    op.create_table(
        "games",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "level",
            sa.Enum("beginner", "intermediate", "confirmed", "expert", name="level"),
            nullable=False,
        ),
        sa.Column("max_players", sa.Integer(), nullable=False),
        sa.Column("reserved_count", sa.Integer(), nullable=False),
        sa.Column("visibility", sa.Enum("public", "friends", name="visibility"), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "full", "in_progress", "finished", "cancelled", name="gamestate"),
            nullable=False,
        ),
        sa.Column("invite_token", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_recap_processed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("point", Cube(), build_point_expression("lat", "lng"), nullable=True),
        sa.CheckConstraint("max_players BETWEEN 2 AND 24", name=op.f("ck_games_max_players_range")),
        sa.CheckConstraint(
            "reserved_count BETWEEN 0 AND max_players", name=op.f("ck_games_no_overbooking")
        ),
        sa.ForeignKeyConstraint(["field_id"], ["fields.id"], name=op.f("fk_games_field_id")),
        sa.ForeignKeyConstraint(
            ["organizer_id"],
            ["profiles.id"],
            name=op.f("fk_games_organizer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
        sa.UniqueConstraint("invite_token", name=op.f("uq_games_invite_token")),
    )
    op.create_index(op.f("ix_games_field_id"), "games", ["field_id"], unique=False)
    op.create_index(
        "ix_games_open_position",
        "games",
        ["lat", "lng"],
        unique=False,
        postgresql_where="state = 'open'",
    )
    op.create_index(op.f("ix_games_organizer_id"), "games", ["organizer_id"], unique=False)
    op.create_index(
        "ix_games_pending_recap",
        "games",
        ["finished_at"],
        unique=False,
        postgresql_where="finished_at IS NOT NULL AND NOT is_recap_processed",
    )
    op.create_index(
        "ix_games_start_order", "games", ["starts_at", "id", "lat", "lng"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("to_profile_id", sa.Uuid(), nullable=False),
        sa.Column("from_profile_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("pending", "accepted", "declined", name="invitationstate"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_profile_id"],
            ["profiles.id"],
            name=op.f("fk_invitations_from_profile_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_invitations_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_profile_id"],
            ["profiles.id"],
            name=op.f("fk_invitations_to_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint(
            "game_id", "to_profile_id", name=op.f("uq_invitations_game_id_to_profile_id")
        ),
    )
    op.create_index(
        op.f("ix_invitations_from_profile_id"), "invitations", ["from_profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_invitations_to_profile_id"), "invitations", ["to_profile_id"], unique=False
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("draw_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column(
            "format", sa.Enum("singles", "doubles", "triples", name="matchformat"), nullable=False
        ),
        sa.Column(
            "kind", sa.Enum("normal", "rematch", "tiebreaker", name="matchkind"), nullable=False
        ),
        sa.Column("target_score", sa.Integer(), nullable=False),
        sa.Column(
            "state", sa.Enum("playing", "done", "abandoned", name="matchstate"), nullable=False
        ),
        sa.Column("winner_team_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'done') = (winner_team_id IS NOT NULL)", name=op.f("ck_matches_winner")
        ),
        sa.CheckConstraint(
            "target_score BETWEEN 1 AND 13", name=op.f("ck_matches_target_score_range")
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_matches_game_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    op.create_index(op.f("ix_matches_game_id"), "matches", ["game_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "invitation",
                "game_changed",
                "game_cancelled",
                "removed_from_game",
                "player_joined",
                "player_left",
                "recap",
                "friend_request",
                "friend_accepted",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("game_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sa.String(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["profiles.id"],
            name=op.f("fk_notifications_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_notifications_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["profiles.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "recipient_id",
            "kind",
            "deduplication_key",
            name=op.f("uq_notifications_recipient_id_kind_deduplication_key"),
        ),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_pending_email",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where="is_email_pending",
    )
    op.create_index(
        "ix_notifications_recipient_id_created_at",
        "notifications",
        ["recipient_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "participants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.String(length=40), nullable=True),
        sa.Column("role", sa.Enum("pointer", "shooter", "both", name="role"), nullable=False),
        sa.Column(
            "level",
            sa.Enum("beginner", "intermediate", "confirmed", "expert", name="level"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("reserved", "invited", "declined", "cancelled", name="participantstatus"),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "profile_id IS NULL OR guest_name IS NULL", name=op.f("ck_participants_player_or_guest")
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_participants_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_participants_profile_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_participants")),
        sa.UniqueConstraint(
            "game_id", "profile_id", name=op.f("uq_participants_game_id_profile_id")
        ),
    )
    op.create_index(
        op.f("ix_participants_profile_id"), "participants", ["profile_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("filename", sa.String(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_photos_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["profiles.id"], name=op.f("fk_photos_uploader_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_game_id"), "photos", ["game_id"], unique=False)
    op.create_index(op.f("ix_photos_uploader_id"), "photos", ["uploader_id"], unique=False)
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("label", sa.String(length=20), nullable=False),
        sa.Column("participant_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint(
            "cardinality(participant_ids) BETWEEN 1 AND 3", name=op.f("ck_teams_size")
        ),
        sa.CheckConstraint("index IN (0, 1)", name=op.f("ck_teams_index_range")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_teams_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("id", "match_id", name=op.f("uq_teams_id_match_id")),
        sa.UniqueConstraint("match_id", "index", name=op.f("uq_teams_match_id_index")),
    )
    op.create_table(
        "ends",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("measurement_id", sa.String(length=64), nullable=True),
        sa.Column("is_undone", sa.Boolean(), nullable=False),
        sa.CheckConstraint("points BETWEEN 1 AND 6", name=op.f("ck_ends_points_range")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_ends_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "match_id"],
            ["teams.id", "teams.match_id"],
            name=op.f("fk_ends_team_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ends")),
    )
    op.create_index(op.f("ix_ends_match_id"), "ends", ["match_id"], unique=False)
    op.create_index(
        "uq_ends_number",
        "ends",
        ["match_id", "number"],
        unique=True,
        postgresql_where="NOT is_undone",
    )


def downgrade() -> None:
    for table_name in (
        "ends",
        "teams",
        "photos",
        "participants",
        "notifications",
        "matches",
        "invitations",
        "games",
        "favorite_courts",
        "sessions",
        "notification_prefs",
        "friendships",
        "fields",
        "town_names",
        "profiles",
        "email_codes",
        "towns",
        "accounts",
    ):
        op.drop_table(table_name)
    for type_name in (
        "fieldsource",
        "gamestate",
        "invitationstate",
        "level",
        "locale",
        "matchformat",
        "matchkind",
        "matchstate",
        "notificationkind",
        "participantstatus",
        "role",
        "visibility",
    ):
        op.execute(f"DROP TYPE {type_name}")
