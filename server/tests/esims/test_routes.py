import pytest

from dev.gateways.esim_provider import ProviderMode
from landfall import pagination
from tests.esims.helpers import PurchasedEsim, count_queries
from tests.users import sign_in


def fetch_page(client, headers, **params):
    return client.get("/esims", headers=headers, params=params).raise_for_status().json()


def list_ids(page):
    return [item["id"] for item in page["items"]]


def rename_esim(esim, label, headers=None):
    url = f"/esims/{esim.id}"
    return esim.server.client.patch(url, json={"label": label}, headers=headers or esim.headers)


def test_list_needs_a_token(client):
    assert client.get("/esims").status_code == 401


def test_list_holds_whole_esims_newest_first(server, client, headers, esim):
    newer_esim = PurchasedEsim(server, headers, "IT-1GB-7D")

    page = fetch_page(client, headers)

    assert page == {"items": [newer_esim.fetch(), esim.fetch()], "nextCursor": None}


def test_list_leaves_out_the_esims_of_other_users(server, client, esim):
    assert fetch_page(client, sign_in(server, "other@example.com"))["items"] == []


def test_query_count_does_not_grow_with_the_list(server, client, headers, esim):
    expected_count = count_queries(server, fetch_page, client, headers)

    for _ in range(9):
        PurchasedEsim(server, headers).report_usage(10)

    assert count_queries(server, fetch_page, client, headers) == expected_count


@pytest.fixture
def long_history(server, headers, provider, monkeypatch):
    """The ids of an expired, an unused and two failed eSIMs, with pages of two."""
    monkeypatch.setattr(pagination, "PAGE_SIZE", 2)
    expired_esim = PurchasedEsim(server, headers)
    expired_esim.connect()
    unused_esim = PurchasedEsim(server, headers)
    server.clock.advance(days=7)
    provider.mode = ProviderMode.ERROR
    return [expired_esim.id, unused_esim.id, *(PurchasedEsim(server, headers).id for _ in range(2))]


def test_old_esim_in_use_stays_on_the_first_page(client, headers, long_history):
    _expired_id, *other_ids = long_history

    assert list_ids(fetch_page(client, headers)) == other_ids[::-1]


def test_later_pages_do_not_repeat_an_esim_in_use(client, headers, long_history):
    expired_id, *_other_ids = long_history
    cursor = fetch_page(client, headers)["nextCursor"]

    assert list_ids(fetch_page(client, headers, cursor=cursor)) == [expired_id]


def test_esim_of_another_user_is_not_found(server, client, esim):
    response = client.get(f"/esims/{esim.id}", headers=sign_in(server, "other@example.com"))

    assert response.status_code == 404


def test_esim_of_another_user_cannot_be_renamed(server, esim):
    response = rename_esim(esim, "Mine", sign_in(server, "other@example.com"))

    assert response.status_code == 404
    assert esim.fetch()["label"] is None


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Tokyo trip", "Tokyo trip"),
        ("  Tokyo\r\n trip ", "Tokyo trip"),
        ('<b>&"', '<b>&"'),
        ("x" * 40 + " ", "x" * 40),
        ("   ", None),
        (None, None),
    ],
)
def test_rename_stores_the_label(esim, label, expected):
    rename_esim(esim, "Previous label")

    assert rename_esim(esim, label).json()["label"] == expected
    assert esim.fetch()["label"] == expected


@pytest.mark.parametrize("label", ["x" * 41, "a\x00b", 5])
def test_invalid_label_is_refused(esim, label):
    response = rename_esim(esim, label)

    assert response.status_code == 422
    assert "label" in response.json()["message"]
