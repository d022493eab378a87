-- Up Migration

CREATE INDEX carriers_number_digits_index ON carriers (number_digits);
CREATE INDEX carriers_postcode_index ON carriers ((last_seen_date IS NULL), postcode);

-- The name tables are B-trees in rank order, so a query reads one page of results and stops,
-- however common its words are. A GIN index would collect every match first.

-- One row per legal or trading name, without its spaces.
CREATE TABLE search_names (
  is_listed boolean NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  carrier_id text COLLATE "C" NOT NULL
);
CREATE INDEX search_names_index ON search_names (is_listed, name_key, carrier_id);

-- One row per word of each name. padded_name has a space on both sides of every word.
CREATE TABLE search_postings (
  is_listed boolean NOT NULL,
  word_count smallint NOT NULL,
  word text COLLATE "C" NOT NULL,
  carrier_id text COLLATE "C" NOT NULL,
  padded_name text COLLATE "C" NOT NULL
);
CREATE INDEX search_postings_index ON search_postings (is_listed, word, word_count, carrier_id);

-- The lexicon. It is kept per nation so that two ingests never wait for the same row.
CREATE TABLE search_words (
  word text COLLATE "C" NOT NULL,
  nation text COLLATE "C" NOT NULL,
  frequency integer NOT NULL,
  PRIMARY KEY (word, nation)
);
-- Correcting one word looks up hundreds of spellings, which a hash index does in half the time.
CREATE INDEX search_words_hash_index ON search_words USING hash (word);

-- Rows are inserted in index order, which is faster and stores each word's postings together.
CREATE FUNCTION index_carriers() RETURNS trigger LANGUAGE plpgsql SET work_mem = '256MB' AS $$
BEGIN
  INSERT INTO search_names (is_listed, name_key, carrier_id)
  SELECT last_seen_date IS NULL, replace(unnest(search_names), ' ', '') AS name_key, id
  FROM new_carriers
  ORDER BY name_key;

  WITH split_names AS MATERIALIZED (
    SELECT id, last_seen_date IS NULL AS is_listed, ' ' || search_name || ' ' AS padded_name,
      string_to_array(search_name, ' ') AS words
    FROM new_carriers, unnest(search_names) AS search_name
  )
  INSERT INTO search_postings (is_listed, word, word_count, carrier_id, padded_name)
  SELECT is_listed, unnest(words) AS word, cardinality(words) AS word_count, id, padded_name
  FROM split_names
  ORDER BY word, word_count, id;

  INSERT INTO search_words (word, nation, frequency)
  SELECT word, nation, count(*)
  FROM (
    SELECT string_to_table(array_to_string(search_names, ' '), ' ') AS word, nation
    FROM new_carriers
  ) AS words
  GROUP BY word, nation
  ON CONFLICT (word, nation) DO UPDATE SET frequency = search_words.frequency + excluded.frequency;
  RETURN NULL;
END $$;

-- The old keys are materialised so that each delete is a join on the index's columns.
CREATE FUNCTION deindex_carriers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH old_names AS MATERIALIZED (
    SELECT last_seen_date IS NULL AS is_listed, replace(unnest(search_names), ' ', '') AS name_key,
      id AS carrier_id
    FROM old_carriers
  )
  DELETE FROM search_names USING old_names
  WHERE search_names.is_listed = old_names.is_listed
    AND search_names.name_key = old_names.name_key
    AND search_names.carrier_id = old_names.carrier_id;

  WITH old_postings AS MATERIALIZED (
    SELECT id, nation, last_seen_date IS NULL AS was_listed, unnest(words) AS old_word,
      cardinality(words) AS old_word_count
    FROM old_carriers, unnest(search_names) AS search_name,
      string_to_array(search_name, ' ') AS words
  ), deleted AS (
    DELETE FROM search_postings USING old_postings
    WHERE is_listed = was_listed AND word = old_word AND word_count = old_word_count
      AND carrier_id = id
    RETURNING word, nation
  )
  UPDATE search_words SET frequency = frequency - removed.count
  FROM (SELECT word, nation, count(*) FROM deleted GROUP BY word, nation) AS removed
  WHERE search_words.word = removed.word AND search_words.nation = removed.nation;

  DELETE FROM search_words
  WHERE frequency = 0 AND nation IN (SELECT nation COLLATE "C" FROM old_carriers);
  RETURN NULL;
END $$;

-- Triggers of one event fire in name order: an update deindexes before it indexes.
CREATE TRIGGER deindex_on_delete AFTER DELETE ON carriers
  REFERENCING OLD TABLE AS old_carriers FOR EACH STATEMENT EXECUTE FUNCTION deindex_carriers();
CREATE TRIGGER deindex_on_update AFTER UPDATE ON carriers
  REFERENCING OLD TABLE AS old_carriers FOR EACH STATEMENT EXECUTE FUNCTION deindex_carriers();
CREATE TRIGGER index_on_insert AFTER INSERT ON carriers
  REFERENCING NEW TABLE AS new_carriers FOR EACH STATEMENT EXECUTE FUNCTION index_carriers();
CREATE TRIGGER index_on_update AFTER UPDATE ON carriers
  REFERENCING NEW TABLE AS new_carriers FOR EACH STATEMENT EXECUTE FUNCTION index_carriers();

-- Down Migration

DROP FUNCTION index_carriers, deindex_carriers CASCADE;
DROP TABLE search_names, search_postings, search_words;
DROP INDEX carriers_number_digits_index, carriers_postcode_index;
