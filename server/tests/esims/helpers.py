"""Buys eSIMs and reports their usage through the API."""

from sqlalchemy import event

from tests.purchases import buy_esim, get_order_esim, list_notifications
from tests.webhooks import post_webhook


def format_time(value):
    return value.isoformat().replace("+00:00", "Z")


def post_usage_events(server, *events):
    response = post_webhook(server, "/webhooks/usage", {"events": events})
    assert response.status_code == 204


class PurchasedEsim:
    def __init__(self, server, headers, plan_id="JP-1GB-7D", **order_fields):
        self.server = server
        self.headers = headers
        self.order = buy_esim(server, headers, plan_id, **order_fields)
        self.id = self.order["esimId"]
        self.iccid = self.fetch()["iccid"]

    def fetch(self):
        return get_order_esim(self.server, self.headers, self.order)

    def fetch_plan_states(self):
        return [plan["state"] for plan in self.fetch()["plans"]]

    def fetch_low_data_alerts(self):
        return list_notifications(self.server, self.headers, "low_data")

    def buy_top_up(self, plan_id="JP-5GB-30D"):
        return buy_esim(self.server, self.headers, plan_id, esimId=self.id)

    def build_event(self, used_mb, *, measured_at=None, **fields):
        return {
            "iccid": self.iccid,
            "orderId": self.order["id"],
            "usedMB": used_mb,
            "measuredAt": format_time(measured_at or self.server.clock.now()),
            **fields,
        }

    def report_usage(self, used_mb, **fields):
        post_usage_events(self.server, self.build_event(used_mb, **fields))

    def connect(self):
        self.report_usage(0, firstConnectedAt=format_time(self.server.clock.now()))


def count_queries(server, function, *args, **kwargs):
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    database = server.context.database
    engines = (database.read_engine, database.write_engine)
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    function(*args, **kwargs)
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
