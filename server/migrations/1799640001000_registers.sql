-- Up Migration

-- The file that each source currently serves.
CREATE TABLE sources (
  source text PRIMARY KEY,
  source_date date NOT NULL,
  source_date_kind text NOT NULL CHECK (source_date_kind IN ('published', 'loaded')),
  first_source_date date NOT NULL,
  loaded_at timestamptz NOT NULL
);

CREATE TABLE ingest_runs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  source text NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('applied', 'rejected', 'failed')),
  checksum text,
  source_date date,
  source_date_kind text,
  is_first_load boolean NOT NULL DEFAULT false,
  counts jsonb,
  message text,
  started_at timestamptz NOT NULL,
  finished_at timestamptz NOT NULL
);
CREATE INDEX ingest_runs_source_index ON ingest_runs (source, id);

-- Keys use the "C" collation, which compares fastest and supports prefix ranges.
CREATE TABLE carriers (
  id text COLLATE "C" PRIMARY KEY,
  nation text NOT NULL,
  reg_number text NOT NULL,
  number_digits text COLLATE "C" NOT NULL,
  name text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  trading_name text,
  search_names text[] COLLATE "C" NOT NULL,
  address text,
  postcode text COLLATE "C",
  business_type text NOT NULL,
  tier text NOT NULL,
  activities text[] NOT NULL,
  expiry_date date,
  company_number text COLLATE "C",
  -- 'lapsed', 'revoked' or 'removed' when the source's own status column says so.
  source_status text,
  -- Null while the row is listed.
  last_seen_date date
);
CREATE INDEX carriers_company_number_index ON carriers (company_number)
  WHERE company_number IS NOT NULL;

CREATE TABLE carrier_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  carrier_id text COLLATE "C" NOT NULL REFERENCES carriers ON DELETE CASCADE,
  kind text NOT NULL,
  change_date date NOT NULL,
  previous_value text,
  new_value text,
  recorded_at timestamptz NOT NULL
);
CREATE INDEX carrier_changes_carrier_index ON carrier_changes (carrier_id);
CREATE INDEX carrier_changes_date_index ON carrier_changes (change_date);

CREATE FUNCTION get_registration_status(
  source_status text, expiry_date date, last_seen_date date, today date, lead_days integer
) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN source_status IS NOT NULL THEN source_status
    WHEN last_seen_date IS NOT NULL AND expiry_date <= today THEN 'lapsed'
    WHEN last_seen_date IS NOT NULL THEN 'removed'
    WHEN expiry_date < today THEN 'lapsed'
    WHEN expiry_date <= today + lead_days THEN 'expiring'
    ELSE 'current'
  END
$$;

-- Down Migration

DROP FUNCTION get_registration_status;
DROP TABLE carrier_changes, carriers, ingest_runs, sources;
