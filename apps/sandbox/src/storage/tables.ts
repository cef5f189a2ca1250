/** Each record is a JSON `doc`, beside the columns by which it is found. */
export const TABLES = `
  CREATE TABLE IF NOT EXISTS counters (name TEXT PRIMARY KEY, value INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE IF NOT EXISTS patterns (
    imported INTEGER NOT NULL, flight_number TEXT NOT NULL, origin TEXT NOT NULL, destination TEXT NOT NULL,
    first_date TEXT NOT NULL, last_date TEXT NOT NULL, doc TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS patterns_by_source ON patterns (imported);
  CREATE INDEX IF NOT EXISTS patterns_by_number ON patterns (flight_number, origin, last_date, first_date);
  CREATE INDEX IF NOT EXISTS patterns_by_route ON patterns (origin, destination, last_date, first_date);
  CREATE TABLE IF NOT EXISTS routes (origin TEXT, destination TEXT, PRIMARY KEY (origin, destination)) WITHOUT ROWID;

  CREATE TABLE IF NOT EXISTS flights (
    id TEXT PRIMARY KEY, date TEXT NOT NULL, flight_number TEXT NOT NULL, origin TEXT NOT NULL,
    destination TEXT NOT NULL, doc TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS flights_by_number ON flights (date, flight_number);
  CREATE INDEX IF NOT EXISTS flights_by_route ON flights (date, origin, destination);
  CREATE TABLE IF NOT EXISTS next_moves (flight_id TEXT PRIMARY KEY, due_at INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX IF NOT EXISTS next_moves_by_time ON next_moves (due_at);

  CREATE TABLE IF NOT EXISTS places (
    flight_id TEXT, owner_id TEXT, count INTEGER NOT NULL, held_until INTEGER, PRIMARY KEY (flight_id, owner_id)
  ) WITHOUT ROWID;
  CREATE INDEX IF NOT EXISTS places_by_owner ON places (owner_id);
  CREATE TABLE IF NOT EXISTS seats (
    flight_id TEXT, seat_code TEXT, owner_id TEXT, lap_infant INTEGER NOT NULL, held_until INTEGER,
    PRIMARY KEY (flight_id, seat_code, owner_id)
  ) WITHOUT ROWID;
  CREATE INDEX IF NOT EXISTS seats_by_owner ON seats (owner_id);

  CREATE TABLE IF NOT EXISTS holds (id TEXT PRIMARY KEY, doc TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS payments (id TEXT PRIMARY KEY, challenge TEXT UNIQUE, doc TEXT NOT NULL);
  CREATE TABLE IF NOT EXISTS bookings (
    id TEXT PRIMARY KEY, reference TEXT NOT NULL, change INTEGER NOT NULL UNIQUE, version INTEGER NOT NULL,
    doc TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS bookings_by_reference ON bookings (reference);

  CREATE TABLE IF NOT EXISTS outbox (
    id TEXT NOT NULL UNIQUE, subject TEXT NOT NULL, body TEXT NOT NULL, failures INTEGER NOT NULL DEFAULT 0,
    retry_at INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX IF NOT EXISTS outbox_by_time ON outbox (retry_at);
`;
