import pytest

from tests.factories import (
    AIX,
    MARSEILLE,
    PARIS,
    build_game,
    create_field,
    create_friendship,
    create_game,
    generate_id,
    get_error,
    run_concurrently,
)


def search_field_names(user, **query):
    return [field["name"] for field in user.get("/fields", **query).json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("orleans", "Orléans"),
        ("st etienne", "Saint-Étienne"),
        ("AIX EN PROVENCE ", "Aix-en-Provence"),
        ("Saint-E\u0301tienne", "Saint-Étienne"),
        ("mars", "Marseille"),
        ("ciotat", "La Ciotat"),
        ("bruxelles", "Brussels"),
    ],
)
def test_town_search_ignores_case_accents_and_hyphens(anonymous, query, expected_name):
    assert anonymous.get("/towns", q=query).json["items"][0]["name"] == expected_name


def test_partial_abbreviation_matches_both_readings(anonymous):
    towns = anonymous.get("/towns", q="st").json["items"]

    assert {town["name"] for town in towns} == {"Saint-Étienne", "Strasbourg"}


@pytest.mark.parametrize(
    ("position", "expected_country"), [({}, "FR"), ({"lat": 45.4, "lng": -75.7}, "CA")]
)
def test_nearer_namesake_ranks_first(anonymous, position, expected_country):
    towns = anonymous.get("/towns", q="orleans", **position).json["items"]

    assert towns[0]["countryCode"] == expected_country


@pytest.mark.parametrize("path", ["/towns", "/fields"])
@pytest.mark.parametrize("query", ["%", "__", "' OR 1=1 --"])
def test_sql_characters_in_a_search_are_text(player, path, query):
    create_field(player)

    assert player.get(path, q=query).json == {"items": []}


@pytest.mark.parametrize(
    ("address", "expected_names"),
    [
        ("12 cours Sextius, Aix-en-Provence", ["Aix-en-Provence"]),
        ("12 cours Sextius 13100 aix", ["Aix-en-Provence"]),
        ("3 place du Marché 46160 Cajarc, France", ["Cajarc"]),
        ("12 rue de Paris Lyon", ["Lyon"]),
        ("58 bd Livon, Marseille 7e cedex 07", ["Marseille"]),
        ("12 rue de Paris", []),
        ("5 avenue Victor Hugo", []),
    ],
)
def test_address_resolves_to_its_town(anonymous, address, expected_names):
    towns = anonymous.get("/addresses", q=address).json["towns"]

    assert [town["name"] for town in towns] == expected_names


def test_address_resolves_to_a_known_field(player):
    field = create_field(player, address="58 boulevard Charles-Livon")

    assert player.get("/addresses", q="58 bd charles livon, marseille").json["fields"] == [field]


def test_position_is_named_after_the_city_rather_than_a_district(anonymous):
    response = anonymous.get("/towns/nearest", lat=43.284, lng=5.355)

    assert response.json["town"]["name"] == "Marseille"


def test_field_without_a_position_is_approximate_at_its_town(player):
    field = create_field(player, address="Le Bourg, Cajarc", lat=None, lng=None)

    assert (field["lat"], field["lng"], field["isApproximate"]) == (44.486, 1.843, True)


def test_field_takes_the_time_zone_of_the_chosen_town(player):
    field = create_field(player, townId=6, lat=None, lng=None)

    assert field["timeZone"] == "America/Toronto"


def test_field_without_an_address_takes_the_town_name(player):
    assert create_field(player, address="")["address"] == "Marseille"


def test_unresolvable_address_is_refused(player):
    response = player.post("/fields", {"id": generate_id(), "name": "Pré", "address": "Xyzzy"})

    assert get_error(response) == (422, "address_not_found")


def test_concurrent_retries_create_one_field(player):
    field_id = generate_id()

    run_concurrently([lambda: create_field(player, id=field_id)] * 4)

    assert len(search_field_names(player, **MARSEILLE)) == 1


def test_reusing_the_field_id_of_another_user_is_refused(player, stranger):
    body = {"id": create_field(player)["id"], "name": "Pré", "address": "Paris"}

    assert get_error(stranger.post("/fields", body)) == (409, "conflict")


def test_nearby_fields_are_sorted_by_distance_within_the_radius(player):
    for name, position in (("Aix", AIX), ("Paris", PARIS), ("Marseille", MARSEILLE)):
        create_field(player, name=name, **position)

    assert search_field_names(player, **MARSEILLE, radius=50) == ["Marseille", "Aix"]


def test_radius_search_crosses_the_antimeridian(player):
    create_field(player, name="Taveuni", lat=-16.8, lng=179.99)

    assert search_field_names(player, lat=-16.8, lng=-179.99) == ["Taveuni"]


def test_field_search_matches_word_prefixes_in_any_order(player):
    create_field(player, name="Boulodrome Saint-Barnabé")
    create_field(player, name="Boulodrome du Port")

    assert search_field_names(player, q="BARNABE st boulo") == ["Boulodrome Saint-Barnabé"]


@pytest.mark.parametrize("limit", [1, 30])
def test_field_search_lists_the_nearest_match_first(player, limit):
    for name, position in (("Parc A", PARIS), ("Parc B", AIX), ("Stade", MARSEILLE)):
        create_field(player, name=name, **position)

    assert (
        search_field_names(player, q="parc", limit=limit, **MARSEILLE)
        == ["Parc B", "Parc A"][:limit]
    )


@pytest.mark.parametrize(("lat_offset", "is_duplicate"), [(0.0004, True), (0.0005, False)])
def test_field_within_50_metres_is_a_duplicate(player, lat_offset, is_duplicate):
    field = create_field(player)

    response = player.get("/fields/duplicate", lat=field["lat"] + lat_offset, lng=field["lng"])

    assert (response.json["field"] == field) is is_duplicate


def test_new_field_is_hidden_from_other_users(player, stranger):
    field = create_field(player)

    assert search_field_names(stranger, q="pharo") == []
    assert search_field_names(stranger, **MARSEILLE) == []
    assert stranger.get("/fields/duplicate", **MARSEILLE).json["field"] is None
    assert stranger.get(f"/fields/{field['id']}").status_code == 404


def test_field_of_a_friends_only_game_is_visible_to_friends_only(organizer, player, stranger):
    create_friendship(organizer, player)

    create_game(organizer, visibility="friends")

    assert search_field_names(player, q="pharo") == ["Le Pharo"]
    assert search_field_names(stranger, q="pharo") == []


def test_public_game_makes_its_field_public(anonymous, organizer):
    create_game(organizer)

    assert search_field_names(anonymous, q="pharo") == ["Le Pharo"]


def test_friend_cannot_publish_a_private_field(organizer, player):
    create_friendship(organizer, player)
    field = create_game(organizer, visibility="friends")["field"]

    response = player.post("/games", build_game(player, fieldId=field["id"]))

    assert (response.status_code, response.json["code"]) == (409, "field_private")


def test_adding_a_favorite_twice_lists_it_once(player):
    field = create_field(player)

    for _ in range(2):
        player.put(f"/me/favorites/{field['id']}")

    assert player.get("/me/favorites").json["items"] == [field]


def test_removed_favorite_is_not_listed(player):
    path = f"/me/favorites/{create_field(player)['id']}"
    player.put(path)

    player.delete(path)

    assert player.get("/me/favorites").json["items"] == []
