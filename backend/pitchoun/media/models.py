from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pitchoun.database import Base, CreationTime, UuidPrimaryKey


class Photo(Base):
    """JPEG bytes live in the database: API processes share no disk, and deletion is atomic."""

    __tablename__ = "photos"

    id: Mapped[UuidPrimaryKey]
    game_id: Mapped[UUID] = mapped_column(ForeignKey("games.id", ondelete="CASCADE"), index=True)
    uploader_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), index=True
    )
    filename: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    content: Mapped[bytes] = mapped_column(deferred=True)
    thumbnail: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[CreationTime]
