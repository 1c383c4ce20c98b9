"""Fictional players, fields and games for development. Field positions are illustrative."""

from dataclasses import dataclass

from pitchoun.games.schemas import Visibility
from pitchoun.schemas import Level, Role

DEMO_PASSWORD = "petanque13"

BEGINNER, INTERMEDIATE, CONFIRMED, EXPERT = Level
POINTER, SHOOTER, BOTH = Role


@dataclass(frozen=True)
class DemoPlayer:
    login: str
    display_name: str
    level: Level
    role: Role
    lat: float
    lng: float
    style: str = ""

    @property
    def email(self) -> str:
        return f"{self.login}@example.org"


@dataclass(frozen=True)
class DemoField:
    name: str
    address: str
    lat: float
    lng: float


@dataclass(frozen=True)
class DemoGame:
    field_key: str
    day_offset: int
    local_time: str
    level: Level
    max_players: int
    # The first login organizes.
    logins: str
    guest_names: tuple[str, ...] = ()
    visibility: Visibility = Visibility.PUBLIC
    invited_login: str | None = None


PLAYERS = (
    DemoPlayer("lea", "Léa", CONFIRMED, POINTER, 43.30, 5.37, "Je pointe en demi-portée."),
    DemoPlayer("karim", "Karim", INTERMEDIATE, SHOOTER, 43.29, 5.38, "Tir au fer, ou rien."),
    DemoPlayer("odile", "Odile", EXPERT, BOTH, 43.27, 5.39, "Milieu depuis quarante ans."),
    DemoPlayer("tom", "Tom", BEGINNER, BOTH, 43.30, 5.36, "On holiday and keen to learn."),
    DemoPlayer("ines", "Inès", BEGINNER, POINTER, 43.31, 5.40),
    DemoPlayer("paulo", "Paulo", CONFIRMED, SHOOTER, 43.28, 5.35, "Triplette le dimanche matin."),
    DemoPlayer("nadia", "Nadia", INTERMEDIATE, POINTER, 43.26, 5.38, "Pour le plaisir avant tout."),
    DemoPlayer("yves", "Yves", EXPERT, SHOOTER, 43.36, 5.32, "Carreau sur place."),
    DemoPlayer("sofia", "Sofia", CONFIRMED, BOTH, 43.52, 5.45),
    DemoPlayer("bastien", "Bastien", INTERMEDIATE, BOTH, 43.29, 5.57),
    DemoPlayer("camille", "Camille", INTERMEDIATE, POINTER, 48.87, 2.37),
    DemoPlayer("wout", "Wout", CONFIRMED, SHOOTER, 50.84, 4.36),
)

FRIEND_LOGINS = (("karim", "lea"), ("odile", "lea"), ("tom", "lea"), ("odile", "paulo"))
FRIEND_REQUEST_LOGINS = (("nadia", "lea"),)
FAVORITE_FIELD_KEYS = {"lea": ("pharo", "borely", "longchamp"), "karim": ("plaine",)}

FIELDS = {
    "pharo": DemoField("Jardin du Pharo", "58 boulevard Charles-Livon, Marseille", 43.2934, 5.3586),
    "plaine": DemoField("La Plaine", "Place Jean-Jaurès, Marseille", 43.2946, 5.3862),
    "panier": DemoField("Boulodrome du Panier", "Place des Moulins, Marseille", 43.2990, 5.3668),
    "longchamp": DemoField("Parc Longchamp", "Boulevard Cassini, Marseille", 43.3058, 5.3962),
    "borely": DemoField("Parc Borély", "Avenue du Parc-Borély, Marseille", 43.2601, 5.3810),
    "endoume": DemoField("La Boule d’Endoume", "Rue d’Endoume, Marseille", 43.2838, 5.3570),
    "estaque": DemoField("Port de l’Estaque", "Plage de l’Estaque, Marseille", 43.3620, 5.3140),
    "barnabe": DemoField("Saint-Barnabé", "Place Caire, Marseille", 43.3033, 5.4190),
    "mazargues": DemoField("La Boule de Mazargues", "Rue Émile-Zola, Marseille", 43.2465, 5.4030),
    "aix": DemoField("Parc Jourdan", "Avenue Anatole-France, Aix-en-Provence", 43.5210, 5.4490),
    "aubagne": DemoField("Cours Voltaire", "Cours Voltaire, Aubagne", 43.2935, 5.5720),
    "cassis": DemoField("Place du Port", "Quai des Moulins, Cassis", 43.2138, 5.5375),
    "ciotat": DemoField("Boulodrome Jules-Lenoir", "Avenue de la Pétanque, La Ciotat", 43.177, 5.6),
    "paris": DemoField("Bassin de la Villette", "Quai de la Loire, Paris", 48.8856, 2.3745),
    "brussels": DemoField("Parc du Cinquantenaire", "Avenue de l’Yser, Bruxelles", 50.8405, 4.393),
    "lot": DemoField("Place du Village", "Le Bourg, Cajarc", 44.4857, 1.8428),
}

UPCOMING_GAMES = (
    DemoGame("pharo", 0, "18:30", INTERMEDIATE, 6, "lea karim odile", ("Maël",)),
    DemoGame("plaine", 0, "20:00", BEGINNER, 4, "karim tom"),
    DemoGame("panier", 1, "10:00", BEGINNER, 4, "ines nadia tom"),
    DemoGame("borely", 1, "17:00", EXPERT, 6, "odile yves paulo", invited_login="lea"),
    DemoGame("endoume", 2, "15:00", CONFIRMED, 4, "paulo odile lea karim"),
    DemoGame("longchamp", 2, "18:00", INTERMEDIATE, 12, "nadia ines karim bastien", ("Jo", "Rémi")),
    DemoGame("barnabe", 3, "14:30", CONFIRMED, 6, "odile paulo", visibility=Visibility.FRIENDS),
    DemoGame("estaque", 4, "16:00", EXPERT, 4, "yves"),
    DemoGame("borely", 5, "10:30", BEGINNER, 8, "lea tom ines karim nadia", ("Maël", "Suzanne")),
    DemoGame("mazargues", 6, "14:00", INTERMEDIATE, 6, "karim nadia"),
    DemoGame("aix", 2, "17:30", CONFIRMED, 6, "sofia bastien"),
    DemoGame("aubagne", 3, "18:00", INTERMEDIATE, 4, "bastien"),
    DemoGame("cassis", 4, "11:00", BEGINNER, 6, "tom sofia"),
    DemoGame("ciotat", 5, "15:00", EXPERT, 12, "yves odile paulo"),
    DemoGame("paris", 1, "19:00", INTERMEDIATE, 6, "camille", ("Hugo",)),
    DemoGame("brussels", 2, "18:30", CONFIRMED, 4, "wout"),
    DemoGame("lot", 3, "16:00", BEGINNER, 6, "camille"),
)

# Played as doubles: the first two logins against the last two.
FINISHED_GAME = DemoGame("pharo", -3, "17:00", INTERMEDIATE, 4, "lea karim odile tom")
# The (team index, points) of each end: 13 to 9.
FINISHED_GAME_ENDS = ((0, 2), (1, 3), (0, 1), (0, 4), (1, 2), (1, 1), (0, 3), (1, 3), (0, 3))
