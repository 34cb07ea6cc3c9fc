from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Hashes `value` with SECRET_KEY, so that a copy of the database does not suffice to guess it."""
    return salted_hmac(f"rudel.{purpose}", value, algorithm="sha256").hexdigest()
