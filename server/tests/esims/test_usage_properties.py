"""The result of the usage feed does not depend on repeats, order or batching."""

from datetime import timedelta
from itertools import count

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.esims.helpers import PurchasedEsim, format_time, post_usage_events
from tests.users import sign_in

HISTORY_HOURS = 72
_user_numbers = count()


@st.composite
def draw_deliveries(draw):
    """Return snapshots in the order of measurement, and as batches with repeats in any order."""
    hours = sorted(draw(st.sets(st.integers(0, HISTORY_HOURS), min_size=1, max_size=6)))
    amounts = st.integers(0, 1100) | st.sampled_from([899, 900, 1000])
    snapshots = list(zip(hours, sorted(draw(amounts) for _ in hours), strict=True))
    repeats = draw(st.lists(st.sampled_from(snapshots), max_size=4))
    shuffled = draw(st.permutations(snapshots + repeats))
    batch_size = draw(st.integers(1, len(shuffled)))
    batches = [
        shuffled[index : index + batch_size] for index in range(0, len(shuffled), batch_size)
    ]
    return snapshots, batches


def deliver_batches(server, batches):
    """Return what a new user with a 1000 MB plan sees after `batches`."""
    esim = PurchasedEsim(server, sign_in(server, f"user{next(_user_numbers)}@example.com"))
    connected_at = server.clock.now() - timedelta(hours=HISTORY_HOURS)
    for batch in batches:
        events = [
            esim.build_event(
                used_mb,
                measured_at=connected_at + timedelta(hours=hour),
                firstConnectedAt=format_time(connected_at),
            )
            for hour, used_mb in batch
        ]
        post_usage_events(server, *events)
    body = esim.fetch()
    return {
        "usedMB": body["plans"][0]["usedMB"],
        "alertCount": len(esim.fetch_low_data_alerts()),
        **{
            name: body[name] for name in ("state", "expiresAt", "dailyUsage", "forecastDepletionAt")
        },
    }


# Each example creates its own users, so the examples can share one server.
@settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(draw_deliveries())
def test_duplicated_and_reordered_events_give_the_same_result(server, deliveries):
    snapshots, batches = deliveries
    _, final_used_mb = snapshots[-1]

    result = deliver_batches(server, batches)

    assert result == deliver_batches(server, [[snapshot] for snapshot in snapshots])
    assert result["usedMB"] == final_used_mb
    assert result["alertCount"] == (1 if final_used_mb >= 900 else 0)
