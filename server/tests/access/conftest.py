from contextlib import closing

import pytest

from tests.support.clients import ClientFactory


@pytest.fixture(scope="module")
def module_client_factory(server_url, settings, database):
    """For modules whose hundreds of tests share their data."""
    with closing(ClientFactory(server_url, settings, database)) as factory:
        yield factory
