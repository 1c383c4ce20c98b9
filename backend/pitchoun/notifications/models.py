from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pitchoun.accounts.models import Profile
from pitchoun.database import Base, CreationTime, UuidPrimaryKey
from pitchoun.games.models import Game
from pitchoun.notifications.schemas import NotificationKind


class Notification(Base):
    """Holds references and no text, so that deleting an account leaves its name nowhere."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("recipient_id", "kind", "deduplication_key"),
        Index("ix_notifications_recipient_id_created_at", "recipient_id", "created_at"),
        Index("ix_notifications_pending_email", "created_at", postgresql_where="is_email_pending"),
    )

    id: Mapped[UuidPrimaryKey]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    game_id: Mapped[UUID | None] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    deduplication_key: Mapped[str | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    is_email_pending: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    recipient: Mapped[Profile] = relationship(foreign_keys=recipient_id)
    actor: Mapped[Profile | None] = relationship(foreign_keys=actor_id)
    game: Mapped[Game | None] = relationship()
