export const CREATE_CATCH_TABLES = [
  `CREATE TABLE spot (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    note TEXT NOT NULL,
    water_id TEXT,
    state_code TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  `CREATE TABLE catch (
    id TEXT PRIMARY KEY,
    species_id TEXT NOT NULL,
    photo_file_name TEXT,
    weight_g INTEGER CHECK (weight_g BETWEEN 1 AND 100000),
    length_cm REAL CHECK (length_cm BETWEEN 1 AND 300),
    bait TEXT,
    spot_id TEXT,
    spot_name TEXT,
    lat REAL,
    lon REAL,
    state_code TEXT,
    is_kept INTEGER,
    caught_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    scanner_confidence REAL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    local_time TEXT NOT NULL GENERATED ALWAYS AS (
      strftime('%Y-%m-%dT%H:%M:%f', caught_at, utc_offset_minutes || ' minutes')
    ) STORED
  )`,
  'CREATE INDEX catch_by_time ON catch (local_time)',
  'CREATE INDEX catch_by_species ON catch (species_id, local_time)',
  'CREATE INDEX catch_by_spot ON catch (spot_id, local_time)',
  'CREATE INDEX catch_by_size ON catch (species_id, length_cm DESC, weight_g DESC, local_time)',
  'CREATE TABLE usage_counter (event TEXT PRIMARY KEY, count INTEGER NOT NULL)',
];
