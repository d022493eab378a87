-- Up Migration

CREATE TABLE devices (
  install_id uuid PRIMARY KEY,
  push_token text,
  lead_days integer NOT NULL,
  -- The verifier's last answer, which an outage leaves unchanged.
  is_pro boolean NOT NULL,
  purchase_token text,
  -- When purchase_token is next verified. Null for a lifetime, invalid or absent purchase.
  verification_due_at timestamptz
);

-- carrier_id has no foreign key: a save outlives the carrier's row, and can precede it.
CREATE TABLE watchlist_entries (
  install_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  carrier_id text COLLATE "C" NOT NULL,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (install_id, carrier_id)
);
CREATE INDEX watchlist_entries_carrier_index ON watchlist_entries (carrier_id);

-- Every alert that has fired. It is separate from alerts so that retention cannot repeat one.
CREATE TABLE alert_keys (
  install_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  carrier_id text COLLATE "C" NOT NULL,
  kind text COLLATE "C" NOT NULL,
  deduplication_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (install_id, carrier_id, kind, deduplication_key)
);

-- The carrier's identity is copied, because an alert outlives the carrier's row.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  install_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  carrier_id text COLLATE "C" NOT NULL,
  carrier_name text NOT NULL,
  reg_number text NOT NULL,
  nation text NOT NULL,
  kind text NOT NULL,
  facts jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  pushed_at timestamptz,
  -- The app fetched it before any push, and so raises its own notification.
  is_fetched_unpushed boolean NOT NULL DEFAULT false,
  is_read boolean NOT NULL DEFAULT false
);
CREATE INDEX alerts_install_index ON alerts (install_id, created_at);

-- get_registration_status, except that the Environment Agency counts the expiry date as expired.
CREATE FUNCTION get_effective_status(
  nation text, source_status text, expiry_date date, last_seen_date date, today date,
  lead_days integer
) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN expiry_date = today AND nation = 'ENG' AND source_status IS NULL THEN 'lapsed'
    ELSE get_registration_status(source_status, expiry_date, last_seen_date, today, lead_days)
  END
$$;

-- Down Migration

DROP FUNCTION get_effective_status;
DROP TABLE alerts, alert_keys, watchlist_entries, devices;
