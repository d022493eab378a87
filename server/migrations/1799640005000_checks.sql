-- Up Migration

-- The latest check of each carrier. It holds nothing about who checked.
CREATE TABLE recent_checks (
  carrier_id text COLLATE "C" PRIMARY KEY REFERENCES carriers ON DELETE CASCADE,
  checked_at timestamptz NOT NULL
);
CREATE INDEX recent_checks_time_index ON recent_checks (checked_at);

-- Down Migration

DROP TABLE recent_checks;
