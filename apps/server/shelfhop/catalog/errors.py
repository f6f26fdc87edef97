from shelfhop.core.errors import ApiError


class CatalogUnavailableError(ApiError):
    status_code = 503
    code = "catalog_unavailable"
    default_message = "The catalog provider gave no usable answer."
