from typing import Any

from rudel.dogs.collection import Collection

COLLECTIONS: list[Collection[Any]] = []
