/** Each table holds one row at most: `id` is always 1, so an insert replaces the previous row. */
export const CREATE_CONDITIONS_TABLES = [
  `CREATE TABLE weather_cache (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fetched_at TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    capital_of TEXT,
    temp_c REAL NOT NULL,
    pressure_hpa REAL NOT NULL,
    pressure_trend3h REAL NOT NULL,
    wind_kmh REAL NOT NULL,
    wind_dir INTEGER NOT NULL,
    cloud_pct INTEGER NOT NULL
  )`,
  `CREATE TABLE conditions_entry (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    entered_at TEXT NOT NULL,
    pressure TEXT NOT NULL,
    wind TEXT NOT NULL,
    cloud TEXT NOT NULL
  )`,
  `CREATE TABLE daily_tip (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    date TEXT NOT NULL,
    tip_id TEXT NOT NULL
  )`,
];
