-- Up Migration

-- In ascending order of seriousness, so that max() and greatest() give the most serious.
CREATE TYPE enforcement_type AS ENUM ('unknown', 'notice', 'caution', 'court_case');

CREATE TABLE enforcement_actions (
  id text COLLATE "C" PRIMARY KEY,
  offender_name text NOT NULL,
  -- The key of the legal name. Null if the offender may be a person, who is never matched.
  name_key text COLLATE "C",
  company_number text COLLATE "C",
  address text,
  postcode text COLLATE "C",
  action_date date NOT NULL,
  type enforcement_type NOT NULL,
  offences text[] NOT NULL,
  legislation text[] NOT NULL,
  fine_gbp_pence bigint,
  agency_function text,
  -- The publisher reassigns these between files, so they only address the JSON details.
  action_numbers text[] NOT NULL,
  -- An action that leaves the file is hidden but kept, so that it is not new if it returns.
  is_listed boolean NOT NULL DEFAULT true,
  first_seen_at timestamptz NOT NULL,
  is_first_load boolean NOT NULL
);
CREATE INDEX enforcement_actions_name_index ON enforcement_actions (name_key);
CREATE INDEX enforcement_actions_company_number_index ON enforcement_actions (company_number)
  WHERE company_number IS NOT NULL;
CREATE INDEX enforcement_actions_date_index ON enforcement_actions (action_date, id);

-- What the Agency's JSON adds to an action.
CREATE TABLE enforcement_details (
  action_id text COLLATE "C" PRIMARY KEY REFERENCES enforcement_actions ON DELETE CASCADE,
  type enforcement_type NOT NULL,
  offences text[] NOT NULL,
  legislation text[] NOT NULL,
  -- How many of the action's numbers returned a document with the same offender and date.
  document_count integer NOT NULL
);

-- A name and postcode that a carrier has shared with an action. It outlives a change of address.
CREATE TABLE enforcement_links (
  carrier_id text COLLATE "C" NOT NULL REFERENCES carriers ON DELETE CASCADE,
  name_key text COLLATE "C" NOT NULL,
  postcode text COLLATE "C" NOT NULL,
  -- The register's company number at the time, which tells a new name from a new holder.
  company_number text COLLATE "C",
  PRIMARY KEY (carrier_id, name_key, postcode)
);
CREATE INDEX enforcement_links_name_index ON enforcement_links (name_key, postcode);

-- One row for each basis on which a listed action matches a carrier. Company numbers and
-- incorporation dates arrive between ingests, so their rules apply here, at read time.
CREATE VIEW enforcement_matches AS
SELECT
  candidates.carrier_id,
  candidates.action_id,
  candidates.match_basis,
  actions.action_date,
  greatest(actions.type, details.type)::text AS type,
  actions.first_seen_at,
  actions.is_first_load
FROM (
  SELECT carriers.id AS carrier_id, actions.id AS action_id, 'company_number' AS match_basis
  FROM carriers
  JOIN enforcement_actions AS actions USING (company_number)
  UNION ALL
  SELECT matches.carrier_id, actions.id, 'company_number'
  FROM company_matches AS matches
  JOIN enforcement_actions AS actions USING (company_number)
  JOIN carriers ON carriers.id = matches.carrier_id AND carriers.name_key = matches.name_key
  UNION ALL
  SELECT links.carrier_id, actions.id, 'name_and_postcode'
  FROM enforcement_links AS links
  JOIN enforcement_actions AS actions USING (name_key, postcode)
  UNION ALL
  SELECT carriers.id, actions.id, 'name_only'
  FROM carriers
  JOIN enforcement_actions AS actions USING (name_key)
) AS candidates
JOIN enforcement_actions AS actions ON actions.id = candidates.action_id
JOIN carrier_details AS holders ON holders.id = candidates.carrier_id
LEFT JOIN enforcement_details AS details ON details.action_id = actions.id
WHERE actions.is_listed
  AND actions.name_key IS NOT NULL
  AND holders.business_type <> 'sole_trader'
  AND (actions.company_number = holders.resolved_company_number) IS NOT FALSE
  AND (actions.action_date >= holders.company_incorporation_date) IS NOT FALSE;

CREATE VIEW linked_enforcement AS
SELECT DISTINCT carrier_id, action_id, action_date, type, first_seen_at, is_first_load
FROM enforcement_matches
WHERE match_basis <> 'name_only';

-- Down Migration

DROP VIEW linked_enforcement, enforcement_matches;
DROP TABLE enforcement_links, enforcement_details, enforcement_actions;
DROP TYPE enforcement_type;
