export const CREATE_SHOP_TABLES = [
  `CREATE TABLE shop (
    place_id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    address TEXT NOT NULL,
    fetched_at TEXT NOT NULL
  )`,
  // Separate from `shop`, so that an empty reply also counts as a refresh.
  `CREATE TABLE shop_refresh (
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetched_at TEXT NOT NULL,
    PRIMARY KEY (lat, lon)
  )`,
];
