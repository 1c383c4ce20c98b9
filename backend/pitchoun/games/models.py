import secrets
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pitchoun.accounts.models import Profile
from pitchoun.clock import get_current_time
from pitchoun.database import Base, CreationTime, UuidPrimaryKey
from pitchoun.fields.models import Field
from pitchoun.games.schemas import GameState, ParticipantStatus, Visibility
from pitchoun.geography import Located
from pitchoun.matches.models import Match
from pitchoun.matches.schemas import MatchState
from pitchoun.media.models import Photo
from pitchoun.schemas import Level, Role

WAITING_STATES = (GameState.OPEN, GameState.FULL)
CLOSED_STATES = (GameState.FINISHED, GameState.CANCELLED)
MEMBER_STATUSES = (ParticipantStatus.RESERVED, ParticipantStatus.INVITED)
# A game that nobody scores never finishes, so it counts as past this long after its start.
MAX_GAME_DURATION = timedelta(hours=12)


def generate_invite_token() -> str:
    """Return 128 random bits. Hexadecimal survives the link detection of messaging apps."""
    return secrets.token_hex(16)


class Participant(Base):
    """A player or a guest. With neither profile_id nor guest_name, a deleted account."""

    __tablename__ = "participants"
    __table_args__ = (
        UniqueConstraint("game_id", "profile_id"),
        CheckConstraint("profile_id IS NULL OR guest_name IS NULL", name="player_or_guest"),
    )

    id: Mapped[UuidPrimaryKey]
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    guest_name: Mapped[str | None] = mapped_column(String(40))
    role: Mapped[Role]
    level: Mapped[Level]
    status: Mapped[ParticipantStatus]
    # None until the first reservation.
    joined_at: Mapped[datetime | None]

    profile: Mapped[Profile | None] = relationship(lazy="joined")

    @property
    def name(self) -> str | None:
        return self.profile.display_name if self.profile else self.guest_name

    def take_spot(self) -> None:
        self.status = ParticipantStatus.RESERVED
        self.joined_at = get_current_time()


class Game(Located, Base):
    """The position and reserved_count are copies, so that a search reads this table alone."""

    __tablename__ = "games"
    __table_args__ = (
        CheckConstraint("max_players BETWEEN 2 AND 24", name="max_players_range"),
        CheckConstraint("reserved_count BETWEEN 0 AND max_players", name="no_overbooking"),
        # A search of a sparse area reads the first index and sorts. In a dense area, the planner
        # reads the second in start order and stops at the end of the page.
        Index("ix_games_open_position", "lat", "lng", postgresql_where="state = 'open'"),
        Index("ix_games_start_order", "starts_at", "id", "lat", "lng"),
        Index(
            "ix_games_pending_recap",
            "finished_at",
            postgresql_where="finished_at IS NOT NULL AND NOT is_recap_processed",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id"), index=True)
    starts_at: Mapped[datetime]
    level: Mapped[Level]
    max_players: Mapped[int]
    reserved_count: Mapped[int] = mapped_column(default=0)
    visibility: Mapped[Visibility]
    state: Mapped[GameState] = mapped_column(default=GameState.OPEN)
    invite_token: Mapped[str] = mapped_column(unique=True, default=generate_invite_token)
    version: Mapped[int] = mapped_column(default=0)
    finished_at: Mapped[datetime | None]
    is_recap_processed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    organizer: Mapped[Profile | None] = relationship()
    field: Mapped[Field] = relationship(lazy="joined", innerjoin=True)
    participants: Mapped[list[Participant]] = relationship(order_by=Participant.joined_at)
    matches: Mapped[list[Match]] = relationship(order_by=Match.created_at)
    photos: Mapped[list[Photo]] = relationship(order_by=Photo.created_at)

    @property
    def local_start(self) -> datetime:
        return self.starts_at.astimezone(ZoneInfo(self.field.time_zone))

    @property
    def local_date(self) -> date:
        return self.local_start.date()

    @property
    def local_time(self) -> str:
        return self.local_start.strftime("%H:%M")

    @property
    def spots_left(self) -> int:
        return self.max_players - self.reserved_count

    @property
    def has_started(self) -> bool:
        is_played = self.state in (GameState.IN_PROGRESS, GameState.FINISHED)
        return is_played or self.starts_at <= get_current_time()

    @property
    def is_past(self) -> bool:
        return (
            self.state in CLOSED_STATES or self.starts_at <= get_current_time() - MAX_GAME_DURATION
        )

    @property
    def reserved_participants(self) -> list[Participant]:
        reserved = [row for row in self.participants if row.status == ParticipantStatus.RESERVED]
        return sorted(reserved, key=lambda row: row.joined_at or self.created_at)

    def find_participant(self, profile: Profile | None) -> Participant | None:
        if profile is None:
            return None
        return next((row for row in self.participants if row.profile_id == profile.id), None)

    def get_participant_status(self, profile: Profile | None) -> ParticipantStatus | None:
        participant = self.find_participant(profile)
        return participant.status if participant else None

    def is_organized_by(self, profile: Profile | None) -> bool:
        return profile is not None and profile.id == self.organizer_id

    def set_field(self, field: Field) -> None:
        self.field, self.lat, self.lng = field, field.lat, field.lng

    def refresh_state(self) -> None:
        """Derive reserved_count, state and finished_at from the participants and matches."""
        match_states = {match.state for match in self.matches}
        self.reserved_count = len(self.reserved_participants)
        if self.state == GameState.CANCELLED:
            return
        if MatchState.PLAYING in match_states:
            self.state = GameState.IN_PROGRESS
        elif MatchState.DONE in match_states:
            self.state = GameState.FINISHED
        else:
            self.state = GameState.OPEN if self.spots_left > 0 else GameState.FULL
        is_finished = self.state == GameState.FINISHED
        self.finished_at = (self.finished_at or get_current_time()) if is_finished else None
