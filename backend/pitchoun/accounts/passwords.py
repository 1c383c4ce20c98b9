import unicodedata
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from pitchoun.concurrency import run_in_thread

# OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return run_in_thread(lambda: _hasher.hash(_normalize_password(password)))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take as long without a hash, so that timing does not reveal which accounts exist."""
    expected_hash = password_hash or _get_dummy_hash()

    def compare_hashes() -> bool:
        try:
            return _hasher.verify(expected_hash, _normalize_password(password))
        except VerifyMismatchError:
            return False

    return run_in_thread(compare_hashes) and password_hash is not None


def _normalize_password(password: str) -> str:
    """Input methods encode an accented letter as one code point or as two."""
    return unicodedata.normalize("NFC", password)


@cache
def _get_dummy_hash() -> str:
    return hash_password("")
