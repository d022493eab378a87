-- Up Migration

CREATE TABLE companies (
  company_number text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  previous_names text[] NOT NULL,
  -- The normalised current and previous names.
  name_keys text[] COLLATE "C" NOT NULL,
  status text NOT NULL,
  raw_status text,
  accounts_overdue boolean NOT NULL,
  confirmation_statement_overdue boolean NOT NULL,
  strike_off_proposed boolean NOT NULL,
  incorporation_date date,
  fetched_at timestamptz NOT NULL
);

-- The outcome of a name and postcode match, valid while the holder's name_key is unchanged.
CREATE TABLE company_matches (
  carrier_id text COLLATE "C" PRIMARY KEY REFERENCES carriers ON DELETE CASCADE,
  name_key text COLLATE "C" NOT NULL,
  -- Null when Companies House had no single candidate.
  company_number text COLLATE "C",
  checked_at timestamptz NOT NULL
);
CREATE INDEX company_matches_company_number_index ON company_matches (company_number);

-- The latest 404 from Companies House for each company number.
CREATE TABLE missing_companies (
  company_number text COLLATE "C" PRIMARY KEY,
  checked_at timestamptz NOT NULL
);

-- Each carrier with its company number, from the register or a stored match, and the stored status.
CREATE VIEW carrier_details AS
SELECT
  carriers.*,
  coalesce(carriers.company_number, company_matches.company_number) AS resolved_company_number,
  companies.name AS company_name,
  companies.previous_names AS company_previous_names,
  carriers.name_key <> ALL (companies.name_keys) AS company_name_differs,
  companies.status AS company_status,
  companies.raw_status AS company_raw_status,
  companies.accounts_overdue AS company_accounts_overdue,
  companies.confirmation_statement_overdue AS company_confirmation_statement_overdue,
  companies.strike_off_proposed AS company_strike_off_proposed,
  companies.incorporation_date AS company_incorporation_date,
  companies.fetched_at AS company_fetched_at,
  -- The time of the latest 404 for the number or, without a number, of the failed name match.
  CASE
    WHEN coalesce(carriers.company_number, company_matches.company_number) IS NULL
      THEN company_matches.checked_at
    ELSE missing_companies.checked_at
  END AS company_miss_checked_at
FROM carriers
LEFT JOIN company_matches
  ON company_matches.carrier_id = carriers.id AND company_matches.name_key = carriers.name_key
LEFT JOIN companies
  ON companies.company_number = coalesce(carriers.company_number, company_matches.company_number)
LEFT JOIN missing_companies
  ON missing_companies.company_number
    = coalesce(carriers.company_number, company_matches.company_number);

-- Down Migration

DROP VIEW carrier_details;
DROP TABLE missing_companies, company_matches, companies;
