"""A stand-in for Google that accepts the ID token `dev:<email>`."""

import re

from heartwood.auth.google import Identity
from heartwood.errors import UnauthorizedError

TOKEN_PATTERN = re.compile(r"dev:(?P<email>(?P<name>[\w.-]+)(\+[\w.-]*)?@[\w.-]+)")


class DevTokenVerifier:
    def verify_token(self, id_token: str) -> Identity:
        match = TOKEN_PATTERN.fullmatch(id_token)
        if match is None:
            raise UnauthorizedError("idToken must have the form dev:<email>")
        display_name = f"{match['name'].capitalize()} account"
        return Identity(subject=id_token, email=match["email"], display_name=display_name)
