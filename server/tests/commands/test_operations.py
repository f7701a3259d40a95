from landfall.jobs import queue
from landfall.jobs.models import Job
from landfall.migrate import is_database_current


def add_failed_job(session, job_id, now):
    payload = {"support_request_id": "erased"}
    job = Job(id=job_id, kind="send_support_email", payload=payload)
    session.add(job)
    queue.record_job_error(session, job, "PermanentJobError", now, is_permanent=True)


def list_failed_job_ids(server):
    return [job.id for job in server.read(queue.list_failed_jobs)]


def test_migrate_needs_no_setting_but_the_database(run_command, tmp_path):
    url = f"sqlite:///{tmp_path}/new.sqlite3"
    run_command("migrate", DATABASE_URL=url, SECRET_KEY=None)
    assert is_database_current(url)


def test_migrate_names_a_database_that_cannot_be_opened(run_command, tmp_path):
    result = run_command("migrate", DATABASE_URL=f"sqlite:///{tmp_path}/missing/new.sqlite3")
    assert result.exit_code == 1
    assert "unable to open database file" in result.stderr


def test_serve_refuses_a_missing_secret(run_command):
    result = run_command("serve", SECRET_KEY=None)
    assert result.exit_code == 1
    assert "SECRET_KEY" in result.stderr


def test_command_refuses_an_unmigrated_database(run_command, tmp_path):
    result = run_command("jobs list", DATABASE_URL=f"sqlite:///{tmp_path}/new.sqlite3")
    assert result.exit_code == 1
    assert "landfall migrate" in result.stderr


def test_failed_job_is_listed_with_its_error(server, run_command):
    server.write(add_failed_job, "job-1", server.clock.now())
    row = run_command("jobs list").stdout.splitlines()[1].split()
    assert row[:5] == ["job-1", "2027-03-01T12:00Z", "send_support_email", "0", "PermanentJobError"]


def test_retry_queues_only_the_named_job(server, run_command):
    for job_id in ("job-1", "job-2"):
        server.write(add_failed_job, job_id, server.clock.now())
    run_command("jobs retry job-1")
    assert list_failed_job_ids(server) == ["job-2"]


def test_retry_all_queues_every_failed_job(server, run_command):
    for job_id in ("job-1", "job-2"):
        server.write(add_failed_job, job_id, server.clock.now())
    run_command("jobs retry --all")
    assert list_failed_job_ids(server) == []


def test_retry_with_an_unknown_id_queues_nothing(server, run_command):
    server.write(add_failed_job, "job-1", server.clock.now())
    result = run_command("jobs retry job-1 job-9")
    assert "No failed job has the id job-9" in result.stderr
    assert list_failed_job_ids(server) == ["job-1"]


def test_retry_needs_ids_or_all(run_command):
    assert run_command("jobs retry").exit_code == 2
