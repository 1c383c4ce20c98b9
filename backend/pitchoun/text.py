import re

from anyascii import anyascii

ABBREVIATIONS = {
    "st": "saint",
    "ste": "sainte",
    "av": "avenue",
    "ave": "avenue",
    "bd": "boulevard",
}


def normalize_search_text(text: str) -> str:
    """Return lower-case ASCII words without punctuation: "St-Étienne" gives "saint etienne"."""
    words = re.findall(r"[a-z0-9]+", anyascii(text).lower())
    return " ".join(ABBREVIATIONS.get(word, word) for word in words)


def normalize_search_prefixes(text: str) -> set[str]:
    """Return both readings of a partly typed query: "st" may start "saint" or "strasbourg"."""
    expanded = normalize_search_text(text)
    if not expanded:
        return set()
    last_word = re.findall(r"[a-z0-9]+", anyascii(text).lower())[-1]
    return {expanded, " ".join([*expanded.split()[:-1], last_word])}
