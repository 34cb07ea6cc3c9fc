from rudel.common.errors import ApiError


class InvalidFileError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(400, code, message, field_errors={"file": [code]})
