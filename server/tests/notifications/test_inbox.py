import pytest

from dev.gateways.esim_provider import ProviderMode
from landfall import pagination
from tests.esims.helpers import PurchasedEsim
from tests.purchases import list_notifications
from tests.users import sign_in


def fetch_inbox(client, headers, **params):
    return client.get("/notifications", headers=headers, params=params).raise_for_status().json()


@pytest.fixture
def notifications(server, headers):
    """A low-data and an eSIM-ready notification."""
    PurchasedEsim(server, headers, label="Tokyo trip").report_usage(905)
    return fetch_inbox(server.client, headers)["items"]


def test_inbox_is_newest_first(notifications):
    assert [item["kind"] for item in notifications] == ["low_data", "esim_ready"]


def test_notification_names_its_esim(notifications):
    notification = notifications[0]

    assert (notification["destination"]["id"], notification["esimLabel"]) == ("JP", "Tokyo trip")


def test_refund_notification_points_to_the_order(server, headers, provider):
    provider.mode = ProviderMode.ERROR

    order = PurchasedEsim(server, headers).order

    [item] = list_notifications(server, headers, "refund")
    assert item["targetId"] == order["id"]
    assert (item["amountMinor"], item["currency"], item["method"]) == (450, "EUR", "card")


def test_unread_count_covers_all_pages(client, headers, notifications, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 1)

    inbox = fetch_inbox(client, headers)

    assert (len(inbox["items"]), inbox["unreadCount"]) == (1, 2)


def test_cursor_leads_to_older_notifications(client, headers, notifications, monkeypatch):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 1)
    cursor = fetch_inbox(client, headers)["nextCursor"]

    assert fetch_inbox(client, headers, cursor=cursor)["items"] == notifications[1:]


def test_read_notification_leaves_the_unread_count(client, headers, notifications):
    url = f"/notifications/{notifications[0]['id']}"

    assert client.patch(url, json={"read": True}, headers=headers).json()["read"]
    assert fetch_inbox(client, headers)["unreadCount"] == 1


def test_read_all_clears_the_unread_count(client, headers, notifications):
    assert client.post("/notifications/read-all", headers=headers).status_code == 204
    assert fetch_inbox(client, headers)["unreadCount"] == 0


def test_read_all_leaves_other_inboxes_unread(server, client, headers, notifications):
    client.post("/notifications/read-all", headers=sign_in(server, "other@example.com"))

    assert fetch_inbox(client, headers)["unreadCount"] == 2


def test_inbox_leaves_out_other_users(server, client, notifications):
    inbox = fetch_inbox(client, sign_in(server, "other@example.com"))

    assert (inbox["items"], inbox["unreadCount"]) == ([], 0)


def test_notification_of_another_user_is_not_found(server, client, notifications):
    response = client.patch(
        f"/notifications/{notifications[0]['id']}",
        json={"read": True},
        headers=sign_in(server, "other@example.com"),
    )

    assert response.status_code == 404
