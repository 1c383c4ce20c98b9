from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from pitchoun.database import Base, CreationTime, UuidPrimaryKey
from pitchoun.fields.schemas import MAX_ADDRESS_LENGTH, MAX_FIELD_NAME_LENGTH, FieldSource
from pitchoun.geography import Located
from pitchoun.text import normalize_search_text


class Town(Located, Base):
    __tablename__ = "towns"
    __table_args__ = (Index("ix_towns_point", "point", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    country_code: Mapped[str] = mapped_column(String(2))
    time_zone: Mapped[str]
    population: Mapped[int]


class TownName(Base):
    """One normalized spelling of a town. The primary key alone answers a prefix search."""

    __tablename__ = "town_names"

    search_text: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    population: Mapped[int] = mapped_column(primary_key=True)
    town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"), primary_key=True)


class Field(Located, Base):
    __tablename__ = "fields"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        CheckConstraint("(source = 'osm') = (osm_id IS NOT NULL)", name="osm_id"),
        Index("ix_fields_point", "point", postgresql_using="gist"),
        Index(
            "ix_fields_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(String(MAX_FIELD_NAME_LENGTH))
    address: Mapped[str] = mapped_column(String(MAX_ADDRESS_LENGTH))
    search_text: Mapped[str] = mapped_column(deferred=True)
    time_zone: Mapped[str]
    is_approximate: Mapped[bool] = mapped_column(default=False)
    is_public: Mapped[bool] = mapped_column(default=False)
    source: Mapped[FieldSource]
    osm_id: Mapped[str | None] = mapped_column(unique=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )

    def set_text(self, name: str, address: str, town: Town | None) -> None:
        self.name = name
        self.address = address
        # The leading space lets LIKE '% word%' match the start of any word.
        self.search_text = " " + normalize_search_text(
            f"{name} {address} {town.name if town else ''}"
        )


class FavoriteCourt(Base):
    __tablename__ = "favorite_courts"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[CreationTime]
