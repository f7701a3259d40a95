"""Import and export of the catalog as the CSV files that staff edit in a spreadsheet."""
