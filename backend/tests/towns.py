"""A few GeoNames towns (CC BY 4.0), with rounded positions and populations."""


def build_town(geonames_id, name, country_code, position, population, time_zone="Europe/Paris"):
    return {
        "geonameid": geonames_id,
        "name": name,
        "countrycode": country_code,
        "latitude": position[0],
        "longitude": position[1],
        "population": population,
        "timezone": time_zone,
        "alternatenames": ["Bruxelles", "Брюссель"] if name == "Brussels" else [],
    }


TOWNS = [
    build_town(1, "Marseille", "FR", (43.297, 5.381), 877_000),
    build_town(2, "Endoume", "FR", (43.283, 5.353), 5_000),
    build_town(3, "Aix-en-Provence", "FR", (43.528, 5.450), 146_000),
    build_town(4, "Paris", "FR", (48.853, 2.349), 2_138_000),
    build_town(5, "Orléans", "FR", (47.903, 1.904), 116_000),
    build_town(6, "Orléans", "CA", (45.457, -75.504), 126_000, "America/Toronto"),
    build_town(7, "Saint-Étienne", "FR", (45.434, 4.390), 176_000),
    build_town(8, "Strasbourg", "FR", (48.584, 7.746), 275_000),
    build_town(9, "Brussels", "BE", (50.850, 4.349), 1_019_000, "Europe/Brussels"),
    build_town(10, "Cajarc", "FR", (44.486, 1.843), 1_100),
    build_town(11, "La Ciotat", "FR", (43.175, 5.604), 35_000),
    build_town(12, "Hugo", "US", (45.160, -92.993), 14_000, "America/Chicago"),
    build_town(13, "Lyon", "FR", (45.749, 4.848), 520_000),
]
