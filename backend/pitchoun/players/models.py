from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    CompoundSelect,
    ForeignKey,
    Index,
    UniqueConstraint,
    select,
    text,
    union_all,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pitchoun.accounts.models import Profile
from pitchoun.database import Base, CreationTime, UuidPrimaryKey
from pitchoun.games.models import Game
from pitchoun.players.schemas import InvitationState


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("requester_id <> addressee_id", name="distinct_profiles"),
        Index(
            "uq_friendships_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
    )

    requester_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    addressee_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_accepted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class Invitation(Base):
    """The invitee's inbox entry. Access to the game comes from their Participant row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("game_id", "to_profile_id"),)

    id: Mapped[UuidPrimaryKey]
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    to_profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    from_profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[InvitationState]
    created_at: Mapped[CreationTime]

    game: Mapped[Game] = relationship()
    sender: Mapped[Profile | None] = relationship(foreign_keys=from_profile_id)

    @property
    def sender_name(self) -> str | None:
        return self.sender.display_name if self.sender else None


def select_friend_ids(profile_id: UUID) -> CompoundSelect[UUID]:
    return union_all(
        select(Friendship.addressee_id).filter_by(requester_id=profile_id, is_accepted=True),
        select(Friendship.requester_id).filter_by(addressee_id=profile_id, is_accepted=True),
    )
