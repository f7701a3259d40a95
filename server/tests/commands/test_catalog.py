import pytest

from landfall.catalog.queries import load_offer
from tests.purchases import buy_esim, get_order_esim, place_order, reload_order


@pytest.fixture
def edit_plans(run_command, tmp_path):
    """Export the catalog and replace text in the row of JP-1GB-7D, as staff would."""

    def edit_plans(old, new):
        run_command("catalog export export")
        path = tmp_path / "export/plans.csv"
        lines = path.read_text("utf-8").splitlines(keepends=True)
        edited = [line.replace(old, new) if "JP-1GB-7D" in line else line for line in lines]
        path.write_text("".join(edited), "utf-8")

    return edit_plans


def test_edited_export_changes_the_price(server, run_command, edit_plans):
    edit_plans("4.50", "4.75")
    result = run_command("catalog import --plans export/plans.csv")
    assert "Plans: 0 added, 1 updated, 10 unchanged." in result.stdout
    assert server.read(load_offer, "JP-1GB-7D").price_minor == 475


def test_dry_run_keeps_the_price(server, run_command, edit_plans):
    edit_plans("4.50", "4.75")
    assert "Dry run" in run_command("catalog import --plans export/plans.csv --dry-run").stdout
    assert server.read(load_offer, "JP-1GB-7D").price_minor == 450


def test_import_error_names_the_row_and_column(run_command, edit_plans):
    edit_plans("4.50", "4.500")
    result = run_command("catalog import --plans export/plans.csv")
    assert result.exit_code == 1
    assert result.stderr.startswith("plans.csv, row 4, column price: '4.500' is ambiguous")


def test_import_needs_a_file(run_command):
    assert run_command("catalog import").exit_code == 2


def test_export_keeps_an_edited_file(run_command, edit_plans, tmp_path):
    edit_plans("4.50", "4.75")
    assert "--overwrite" in run_command("catalog export export").stderr
    assert "4.75" in (tmp_path / "export/plans.csv").read_text("utf-8")


def test_import_does_not_alter_a_sold_plan(server, headers, run_command, edit_plans):
    order = buy_esim(server, headers)
    esim = get_order_esim(server, headers, order)
    edit_plans("4.50,NTT docomo|SoftBank", "9.00,au")
    assert "1 updated" in run_command("catalog import --plans export/plans.csv").stdout
    assert reload_order(server, headers, order) == order
    assert get_order_esim(server, headers, order) == esim


def test_paid_order_is_delivered_after_its_plan_is_unlisted(
    server, headers, run_command, edit_plans
):
    order = place_order(server, headers)
    edit_plans("yes\n", "no\n")
    assert "1 updated" in run_command("catalog import --plans export/plans.csv").stdout
    server.run_jobs()
    assert reload_order(server, headers, order)["status"] == "completed"
