import pytest
from sqlalchemy import select

from landfall.catalog.csv_files import tables
from landfall.catalog.csv_files.errors import CatalogImportError
from landfall.catalog.csv_files.exporting import export_catalog
from landfall.catalog.csv_files.importing import import_catalog, parse_catalog_files
from landfall.catalog.models import Plan
from landfall.catalog.queries import get_revision_number, load_offer
from landfall.catalog.updates import ChangeCounts
from tests.catalog_data import DESTINATIONS, PLANS, update_plan

PLAN_HEADER = (
    "id,destination_id,type,data_mb,full_speed_mb_per_day,throttled_kbps,validity_days,price,"
    "networks,has_5g,allows_hotspot,apn,top_up_compatible,listed"
)
PLAN_ROW = "JP-3GB-15D,JP,package,3000,,,15,8.50,NTT docomo|au,yes,yes,internet,yes,yes"
PLANS_TEXT = f"{PLAN_HEADER}\n{PLAN_ROW}\n"
DESTINATIONS_TEXT = (
    "id,kind,name_tr,name_en,name_es,name_fr,name_de,country_codes,time_zone,popularity_rank,"
    "aliases,install_notice_tr,install_notice_en,install_notice_es,install_notice_fr,"
    "install_notice_de,listed\n"
    "NA,country,Namibya,Namibia,Namibia,Namibie,Namibia,,Africa/Windhoek,,,,,,,,yes\n"
)


@pytest.fixture
def import_files(server, tmp_path):
    def write_file(name, text, encoding):
        if text is None:
            return None
        (tmp_path / name).write_bytes(text.encode(encoding))
        return tmp_path / name

    def import_files(plans=None, destinations=None, encoding="utf-8", **options):
        files = parse_catalog_files(
            write_file("destinations.csv", destinations, encoding),
            write_file("plans.csv", plans, encoding),
            "EUR",
        )
        return server.write(import_catalog, files, server.clock.now(), **options)

    return import_files


@pytest.fixture
def get_errors(import_files):
    def get_errors(**files):
        with pytest.raises(CatalogImportError) as raised:
            import_files(**files)
        return raised.value.errors

    return get_errors


@pytest.fixture
def export_files(server, tmp_path):
    def export_files():
        server.read(export_catalog, tmp_path, "EUR")
        names = ("destinations", "plans")
        return {name: (tmp_path / f"{name}.csv").read_text("utf-8") for name in names}

    return export_files


def list_plan_ids(session):
    return list(session.scalars(select(Plan.id)))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(PLANS_TEXT, id="clean"),
        pytest.param("\ufeff" + PLANS_TEXT.replace("\n", "\r\n"), id="bom-crlf"),
        pytest.param(PLANS_TEXT.replace(",", ";").replace("8.50", "8,5"), id="semicolons"),
        pytest.param(PLANS_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param("sep=,\n" + PLANS_TEXT, id="separator-line"),
        pytest.param("Price list; March,,\n\n" + PLANS_TEXT, id="title"),
        pytest.param(f"{PLAN_HEADER}\n\n,,,\n{PLAN_ROW}\n,,,\n", id="blank-rows"),
        pytest.param(f"{PLAN_HEADER.upper().replace('_', ' ')}\n{PLAN_ROW}", id="header-case"),
        pytest.param(f"note,{PLAN_HEADER},\nnew,{PLAN_ROW},", id="other-columns"),
        pytest.param(PLANS_TEXT.replace(",", " , "), id="padding"),
        pytest.param(PLANS_TEXT.replace(",JP,package", ",jp,Package"), id="value-case"),
    ],
)
def test_spreadsheet_forms_give_the_clean_result(server, import_files, text):
    import_files(plans=text)
    offer = server.read(load_offer, "JP-3GB-15D")
    assert (offer.price_minor, offer.terms.data_mb) == (850, 3000)
    assert offer.terms.networks == ["NTT docomo", "au"]


def test_destination_and_its_plan_are_added_together(server, import_files):
    import_files(destinations=DESTINATIONS_TEXT, plans=PLANS_TEXT.replace("JP", "NA"))
    assert server.read(load_offer, "NA-3GB-15D").destination.name.fr == "Namibie"


def test_plans_that_the_file_omits_stay(server, import_files):
    import_files(plans=PLANS_TEXT)
    assert len(server.read(list_plan_ids)) == len(PLANS) + 1


def test_changed_price_counts_as_an_update(import_files):
    import_files(plans=PLANS_TEXT)
    changes = import_files(plans=PLANS_TEXT.replace("8.50", "9"))
    assert changes.plans == ChangeCounts(added=0, updated=1, unchanged=0)


def test_dry_run_counts_changes_and_saves_nothing(server, import_files):
    changes = import_files(plans=PLANS_TEXT, is_dry_run=True)
    assert changes.plans.added == 1
    assert len(server.read(list_plan_ids)) == len(PLANS)
    assert server.read(get_revision_number) == 1


def test_one_invalid_row_saves_nothing(server, get_errors):
    get_errors(destinations=DESTINATIONS_TEXT, plans=PLANS_TEXT + "JP-X,JP,package\n")
    assert len(server.read(list_plan_ids)) == len(PLANS)
    assert server.read(get_revision_number) == 1


def test_errors_name_each_row_as_a_spreadsheet_numbers_it(get_errors):
    rows = [PLAN_ROW.replace("8.50", "1.000").replace(",15,", ",0,"), "", PLAN_ROW[:-3]]
    errors = get_errors(plans="\n".join(["Title", PLAN_HEADER, *rows]))
    positions = [(error.row_number, error.column) for error in errors]
    assert positions == [(3, "validity_days"), (3, "price"), (5, "listed")]


@pytest.mark.parametrize(
    ("old", "new", "expected_error"),
    [
        ("8.50", "0", "row 2, column price: '0' is not allowed"),
        ("8.50", "8,50", "row 2: 'yes' is beyond the last column"),
        (",JP,", ",XX,", "row 2, column destination_id: destination 'XX' does not exist"),
        ("package", "bundle", "row 2, column type: 'bundle' is not allowed"),
        ("3000", "", "row 2, column data_mb: a value is required when type is package"),
        ("package,3000,,,15", "unlimited,,2000,512,10", "column validity_days: an unlimited plan"),
        ("JP-3GB-15D", "0123", "row 2, column id: '0123' must start with a letter"),
        ("JP-3GB-15D", "JP-1GB-7D", "row 2, column data_mb: cannot change from '1000' to '3000'"),
        ("JP-3GB-15D", "jp-1gb-7d", "column id: 'jp-1gb-7d' differs from the plan 'JP-1GB-7D'"),
        (PLAN_ROW, f"{PLAN_ROW}\n{PLAN_ROW}", "row 3, column id: 'JP-3GB-15D' is also in row 2"),
        ("internet", '"internet', "row 2: the row is not valid CSV"),
        ("price", "cost", "row 1, column price: the column is missing"),
        ("apn", "price", "row 1, column price: the column appears 2 times"),
        (PLANS_TEXT, "", "plans.csv: the file is empty"),
    ],
)
def test_invalid_plan_file_names_the_cause(get_errors, old, new, expected_error):
    errors = get_errors(plans=PLANS_TEXT.replace(old, new))
    assert expected_error in "\n".join(map(str, errors))


@pytest.mark.parametrize(
    ("old", "new", "expected_error"),
    [
        ("NA,", "QQ,", "column id: 'QQ' is not an ISO 3166-1"),
        ("Namibie", "", "column name_fr: a value is required"),
        ("Africa/Windhoek", "UTC+2", "column time_zone: 'UTC+2' is not an IANA time zone"),
        ("NA,country", "south,region", "column country_codes: a region needs"),
        (",,Africa", ",ZA,Africa", "column country_codes: a country covers only itself"),
        (",,,,,yes", "Önce kurun,,,,,yes", "column install_notice_en: a value is required"),
    ],
)
def test_invalid_destination_file_names_the_cause(get_errors, old, new, expected_error):
    errors = get_errors(destinations=DESTINATIONS_TEXT.replace(old, new))
    assert expected_error in "\n".join(map(str, errors))


def test_file_in_another_encoding_is_refused(get_errors):
    [error] = get_errors(plans=PLANS_TEXT.replace("|au", "|Síminn"), encoding="cp1252")
    assert "CSV UTF-8" in error.message


def test_file_over_the_size_limit_is_refused(get_errors):
    [error] = get_errors(plans="x" * (tables.MAX_FILE_BYTES + 1))
    assert "larger than the limit" in error.message


def test_importing_an_export_changes_nothing(import_files, export_files):
    changes = import_files(**export_files())
    assert changes.destinations == ChangeCounts(0, 0, len(DESTINATIONS))
    assert changes.plans == ChangeCounts(0, 0, len(PLANS))


def test_formula_is_exported_as_text(server, export_files):
    server.write(update_plan, "JP-1GB-7D", apn="=1+1")
    assert ",'=1+1," in export_files()["plans"]


def test_exported_formula_is_imported_unchanged(server, import_files, export_files):
    server.write(update_plan, "JP-1GB-7D", apn="=1+1")
    import_files(**export_files())
    assert server.read(load_offer, "JP-1GB-7D").terms.apn == "=1+1"
