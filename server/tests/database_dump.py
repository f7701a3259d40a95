from landfall.domains import load_metadata


def find_tables_with_text(session, text):
    """Return the names of the tables in which some value contains `text`, in any case."""
    return {
        table.name
        for table in load_metadata().sorted_tables
        for row in session.execute(table.select())
        if any(text.lower() in str(value).lower() for value in row)
    }
