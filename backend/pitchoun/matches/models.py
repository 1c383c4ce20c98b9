from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    String,
    UniqueConstraint,
    Uuid,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pitchoun.database import Base, CreationTime, UuidPrimaryKey
from pitchoun.matches.schemas import MatchFormat, MatchKind, MatchState


class End(Base):
    """An undone end keeps its row, so that a late retry of its request cannot add it again."""

    __tablename__ = "ends"
    __table_args__ = (
        CheckConstraint("points BETWEEN 1 AND 6", name="points_range"),
        ForeignKeyConstraint(
            ["team_id", "match_id"], ["teams.id", "teams.match_id"], ondelete="CASCADE"
        ),
        Index(
            "uq_ends_number", "match_id", "number", unique=True, postgresql_where="NOT is_undone"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), index=True)
    number: Mapped[int]
    team_id: Mapped[UUID]
    points: Mapped[int]
    measurement_id: Mapped[str | None] = mapped_column(String(64))
    is_undone: Mapped[bool] = mapped_column(default=False)


class Team(Base):
    __tablename__ = "teams"
    __table_args__ = (
        UniqueConstraint("match_id", "index"),
        UniqueConstraint("id", "match_id"),
        CheckConstraint("index IN (0, 1)", name="index_range"),
        CheckConstraint("cardinality(participant_ids) BETWEEN 1 AND 3", name="size"),
    )

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    index: Mapped[int]
    label: Mapped[str] = mapped_column(String(20))
    participant_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    match: Mapped["Match"] = relationship(back_populates="teams")

    @property
    def score(self) -> int:
        total_points = sum(end.points for end in self.match.ends if end.team_id == self.id)
        return min(total_points, self.match.target_score)


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        CheckConstraint("target_score BETWEEN 1 AND 13", name="target_score_range"),
        CheckConstraint("(state = 'done') = (winner_team_id IS NOT NULL)", name="winner"),
    )

    id: Mapped[UuidPrimaryKey]
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"), index=True)
    draw_id: Mapped[UUID]
    series_id: Mapped[UUID]
    format: Mapped[MatchFormat]
    kind: Mapped[MatchKind]
    target_score: Mapped[int]
    state: Mapped[MatchState]
    winner_team_id: Mapped[UUID | None]
    version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    teams: Mapped[list[Team]] = relationship(
        back_populates="match", lazy="selectin", order_by=Team.index
    )
    recorded_ends: Mapped[list[End]] = relationship(lazy="selectin", order_by=End.number)

    @property
    def ends(self) -> list[End]:
        return [end for end in self.recorded_ends if not end.is_undone]

    @property
    def participant_ids(self) -> set[UUID]:
        return {participant_id for team in self.teams for participant_id in team.participant_ids}

    def refresh_result(self) -> None:
        winner = next((team for team in self.teams if team.score == self.target_score), None)
        self.winner_team_id = winner.id if winner else None
        self.state = MatchState.DONE if winner else MatchState.PLAYING
