import json

import pytest

from pitchoun.fields import town_import
from tests.factories import MARSEILLE
from tests.towns import TOWNS, build_town

POINT = {"type": "Point", "coordinates": [5.37, 43.29]}
SQUARE_RING = [[5.0, 43.0], [5.002, 43.0], [5.002, 43.002], [5.0, 43.002], [5.0, 43.0]]


def build_feature(osm_id="node/1", geometry=POINT, **tags):
    return {"type": "Feature", "id": osm_id, "geometry": geometry, "properties": tags}


@pytest.fixture
def import_features(app, tmp_path):
    def run_command(*features, encoding="utf-8"):
        path = tmp_path / "pitches.geojson"
        collection = {"type": "FeatureCollection", "features": features}
        path.write_text(json.dumps(collection, ensure_ascii=False), encoding=encoding)
        return app.test_cli_runner().invoke(args=["import-pitches", str(path)])

    return run_command


@pytest.fixture
def list_fields(anonymous):
    return lambda: anonymous.get("/fields", **MARSEILLE, radius=50).json["items"]


def test_named_point_becomes_a_public_field(import_features, list_fields):
    tags = {"name": "La Boule Dorée", "addr:housenumber": 4, "addr:street": "Rue Sainte"}

    import_features(build_feature(**tags), encoding="utf-8-sig")

    [field] = list_fields()
    assert (field["name"], field["address"]) == ("La Boule Dorée", "4 Rue Sainte, Marseille")
    assert (field["source"], field["lat"], field["lng"]) == ("osm", 43.29, 5.37)


def test_unnamed_pitch_is_named_after_its_town(import_features, list_fields):
    import_features(build_feature())

    assert list_fields()[0]["name"] == "Pétanque Marseille"


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "Polygon", "coordinates": [SQUARE_RING]},
        {"type": "MultiPolygon", "coordinates": [[SQUARE_RING]]},
        {"type": "Point", "coordinates": [5.001, 43.001, 12]},
    ],
)
def test_geometry_is_reduced_to_its_center(import_features, list_fields, geometry):
    import_features(build_feature(geometry=geometry))

    [field] = list_fields()
    assert (field["lat"], field["lng"]) == pytest.approx((43.001, 5.001))


def test_second_import_updates_instead_of_duplicating(import_features, list_fields):
    import_features(build_feature(name="Old name"))

    import_features(build_feature(name="New name"))

    assert [field["name"] for field in list_fields()] == ["New name"]


def test_private_pitch_is_skipped(import_features, list_fields):
    import_features(build_feature(access="private"))

    assert list_fields() == []


@pytest.mark.parametrize(
    "geometry", [None, {"coordinates": []}, {"coordinates": [5, 95]}, {"coordinates": "5,43"}]
)
def test_unreadable_feature_is_named_and_others_are_imported(
    import_features, list_fields, geometry
):
    result = import_features(build_feature("way/7", geometry), build_feature())

    assert result.exit_code == 1
    assert "features[0] (way/7): geometry" in result.output
    assert len(list_fields()) == 1


def test_file_that_is_not_geojson_is_refused(app, tmp_path):
    path = tmp_path / "pitches.csv"
    path.write_text("name,lat,lng")

    result = app.test_cli_runner().invoke(args=["import-pitches", str(path)])

    assert "is not a GeoJSON FeatureCollection" in result.output


def test_load_towns_skips_districts_and_small_foreign_towns(app, monkeypatch, request, run_task):
    request.addfinalizer(lambda: run_task(lambda: town_import.replace_towns(TOWNS)))
    district = build_town(99, "Marseille 08", "FR", (43.27, 5.38), 79_000)
    cities = {town["geonameid"]: town for town in [*TOWNS, district]}
    monkeypatch.setattr(town_import.GeonamesCache, "get_cities", lambda _cache: cities)

    result = app.test_cli_runner().invoke(args=["load-towns", "--country", "fr"])

    assert result.output == f"Loaded {len(TOWNS) - 1} towns.\n"
