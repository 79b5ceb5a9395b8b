/** Run on each SQLite file as it is opened. */
export const SQL_SETTINGS = [
  // Large pages take a quarter off a long download. The size is fixed once the log is on.
  'pragma page_size = 16384',
  'pragma journal_mode = wal',
  // With anything less, a commit in WAL mode can be lost when the battery dies.
  'pragma synchronous = full',
  // Up to 48 MB, taken only as needed: room for the indexes of 100,000 assets.
  'pragma cache_size = -48000',
  'pragma temp_store = memory',
  // Gives back the space that the log took during a long download.
  'pragma journal_size_limit = 4000000',
];
