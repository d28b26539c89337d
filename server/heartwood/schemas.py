"""The base class of request and response bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class WireModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
