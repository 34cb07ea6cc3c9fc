import re
import unicodedata
from typing import Any

from django.db.models import Max, Min, Q

from rudel.clinics.models import Place

MAX_SUGGESTION_COUNT = 8

UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


def build_search_key(text: str, *, expands_umlauts: bool = True) -> str:
    """Reduces `text` to lowercase words without accents: " St. MÄRGEN" becomes "sankt maergen"."""
    key = unicodedata.normalize("NFKC", text).casefold()
    if expands_umlauts:
        key = key.translate(UMLAUT_SPELLINGS)
    key = "".join(part for part in unicodedata.normalize("NFD", key) if not unicodedata.combining(part))
    key = re.sub(r"\bst[. ]", "sankt ", key)
    return re.sub(r"[\W_]+", " ", key).strip()


def list_query_keys(query: str) -> list[str]:
    """Returns the keys to try in order, so that a pasted address or an unlisted postcode finds its area."""
    texts = [query, *query.split(",")[:3]]
    postcodes = re.findall(r"\d{4,}", query)[:1]
    texts += [*postcodes, *(re.sub(r"\d+", "", text) for text in texts)]
    texts += [postcode[:length] for postcode in postcodes for length in (3, 2)]
    return list(dict.fromkeys(key for text in texts if (key := build_search_key(text))))


def find_places(query: str) -> list[Any]:
    for key in list_query_keys(query):
        places = list(
            # istartswith compiles to LIKE, which uses the index; startswith compiles to LIKE BINARY.
            Place.objects.filter(search_key__istartswith=key)
            .values("name", "nearby_city", "country_code", "lat", "lng")
            .annotate(is_exact=Max(Q(search_key=key)), best_rank=Min("rank"))
            .order_by("-is_exact", "best_rank")[:MAX_SUGGESTION_COUNT]
        )
        if places:
            return places
    return []
