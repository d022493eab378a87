-- Up Migration

-- A nation's registrations in force on one day. Null means that the source lacks the field.
CREATE TABLE register_stats (
  nation text NOT NULL,
  date date NOT NULL,
  -- The run whose file the row describes.
  ingest_run_id bigint NOT NULL,
  source_date date NOT NULL,
  source_date_kind text NOT NULL,
  registration_count integer NOT NULL,
  renewals_due_count integer,
  upcoming_carrier_ids text[],
  expiries_by_month jsonb,
  by_type jsonb,
  by_region jsonb,
  PRIMARY KEY (nation, date)
);

-- What a nation's file of one date changed. A day without a file, or with only the first, has no row.
CREATE TABLE register_daily_counts (
  date date NOT NULL,
  nation text NOT NULL,
  new_count integer NOT NULL,
  -- Null if the source publishes no expiry dates.
  lapsed_count integer,
  PRIMARY KEY (date, nation)
);

-- Down Migration

DROP TABLE register_daily_counts, register_stats;
