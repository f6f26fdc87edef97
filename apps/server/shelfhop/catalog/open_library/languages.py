from collections.abc import Iterable

import langcodes

from shelfhop.core.languages import Language

# Obsolete MARC codes that Open Library still uses. ISO 639 gives some of them another meaning.
OBSOLETE_MARC_CODES = {
    "cam": "km",
    "esp": "eo",
    "far": "fo",
    "fri": "fy",
    "gae": "gd",
    "gag": "gl",
    "iri": "ga",
    "mol": "ro",
    "scc": "sr",
    "scr": "hr",
    "tag": "tl",
    # langcodes would replace Tagalog by Filipino, which has no two-letter code.
    "tgl": "tl",
}


def map_language(marc_codes: Iterable[str]) -> str:
    """Return the ISO 639-1 code of the first language that has one, or ""."""
    for marc_code in marc_codes:
        code = OBSOLETE_MARC_CODES.get(marc_code)
        if code is None and langcodes.tag_is_valid(marc_code):
            code = langcodes.standardize_tag(marc_code, macro=True)
        if code in Language.values:
            return str(code)
    return ""
