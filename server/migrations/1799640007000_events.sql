-- Up Migration

CREATE TABLE event_counts (
  date date NOT NULL,
  name text NOT NULL,
  platform text NOT NULL,
  app_version text NOT NULL,
  count bigint NOT NULL,
  PRIMARY KEY (date, name, platform, app_version)
);

-- Down Migration

DROP TABLE event_counts;
