-- Up Migration

CREATE DOMAIN record_id AS text COLLATE "C" CHECK (char_length(VALUE) BETWEEN 1 AND 200);
CREATE DOMAIN short_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 200);
CREATE DOMAIN medium_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 500);
CREATE DOMAIN long_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 4000);
CREATE DOMAIN https_url AS text CHECK (lower(left(VALUE, 8)) = 'https://');
CREATE DOMAIN web_url AS text CHECK (VALUE ~* '^https?://');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN external_refs AS jsonb CHECK (jsonb_typeof(VALUE) = 'array');

-- One row. Publishers lock it, so stamps (epoch milliseconds) are committed in increasing order.
CREATE TABLE catalog (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  as_of bigint NOT NULL DEFAULT 0
);
INSERT INTO catalog DEFAULT VALUES;

CREATE TABLE venues (
  id record_id PRIMARY KEY,
  name short_text NOT NULL,
  city short_text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  timezone short_text NOT NULL,
  checked boolean NOT NULL,
  bag_policy_text long_text,
  bag_policy_source_url https_url,
  bag_policy_read_at date,
  parking_text long_text,
  parking_source_url https_url,
  parking_read_at date,
  accessibility_text long_text,
  accessibility_source_url https_url,
  accessibility_read_at date,
  aliases text[],
  external_refs external_refs,
  stamp bigint NOT NULL,
  CONSTRAINT bag_policy_has_source
    CHECK (num_nulls(bag_policy_text, bag_policy_source_url, bag_policy_read_at) IN (0, 3)),
  CONSTRAINT parking_has_source
    CHECK (num_nulls(parking_text, parking_source_url, parking_read_at) IN (0, 3)),
  CONSTRAINT accessibility_has_source
    CHECK (num_nulls(accessibility_text, accessibility_source_url, accessibility_read_at) IN (0, 3))
);

CREATE TABLE parking_lots (
  venue_id record_id NOT NULL REFERENCES venues ON DELETE CASCADE,
  position integer NOT NULL,
  id record_id NOT NULL,
  name short_text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  note medium_text,
  partner_url https_url,
  PRIMARY KEY (venue_id, position)
);

CREATE TABLE stands (
  venue_id record_id NOT NULL REFERENCES venues ON DELETE CASCADE,
  position integer NOT NULL,
  id record_id NOT NULL,
  name short_text NOT NULL,
  level short_text NOT NULL,
  section short_text NOT NULL,
  offerings text[] NOT NULL,
  PRIMARY KEY (venue_id, position)
);

CREATE TABLE teams (
  id record_id PRIMARY KEY,
  name short_text NOT NULL,
  city short_text NOT NULL,
  sport text NOT NULL CHECK (sport IN ('baseball', 'basketball', 'football', 'hockey', 'soccer')),
  league short_text NOT NULL,
  venue_id record_id NOT NULL REFERENCES venues,
  external_refs external_refs NOT NULL,
  abbreviation text CHECK (char_length(abbreviation) BETWEEN 1 AND 5),
  color text CHECK (color ~* '^#[0-9a-f]{6}$'),
  image_url web_url,
  tickets_url https_url,
  gear_url https_url,
  aliases text[],
  stamp bigint NOT NULL
);
CREATE INDEX ON teams (venue_id);

-- "identities" holds the forms by which an import recognises a row that has no id.
CREATE TABLE games (
  id record_id PRIMARY KEY,
  team_id record_id NOT NULL REFERENCES teams,
  opponent short_text NOT NULL,
  venue_id record_id NOT NULL REFERENCES venues,
  date date NOT NULL,
  start_utc timestamptz,
  gates_open_utc timestamptz,
  is_home boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'postponed', 'final', 'cancelled')),
  fixture_id record_id,
  identities text[] NOT NULL,
  stamp bigint NOT NULL
);
CREATE INDEX ON games (team_id);
CREATE INDEX ON games (venue_id);
CREATE INDEX ON games (stamp, id);

CREATE TABLE promotions (
  id record_id PRIMARY KEY,
  team_id record_id NOT NULL REFERENCES teams,
  game_id record_id REFERENCES games,
  date date NOT NULL,
  start_utc timestamptz,
  opponent short_text,
  title medium_text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('bobblehead', 'jersey_shirt', 'theme', 'kids_family', 'food_drink')),
  item medium_text NOT NULL,
  eligibility medium_text,
  highlighted boolean NOT NULL,
  ticket_package boolean,
  status text NOT NULL CHECK (status IN ('announced', 'changed', 'cancelled')),
  updated_at timestamptz NOT NULL,
  source_url https_url NOT NULL,
  identities text[] NOT NULL,
  stamp bigint NOT NULL
);
CREATE INDEX ON promotions (team_id);
CREATE INDEX ON promotions (game_id);
CREATE INDEX ON promotions (stamp, id);

CREATE TABLE sponsored_cards (
  id record_id PRIMARY KEY,
  title short_text NOT NULL,
  image_url web_url NOT NULL,
  target_url https_url NOT NULL,
  placement text NOT NULL CHECK (placement IN ('home', 'discover')),
  stamp bigint NOT NULL
);

-- What phones must forget. A row goes when its id is published again.
CREATE TABLE removals (
  kind text NOT NULL CHECK (kind IN ('venues', 'teams', 'games', 'promotions', 'sponsoredCards')),
  id record_id NOT NULL,
  stamp bigint NOT NULL,
  PRIMARY KEY (kind, id)
);
CREATE INDEX ON removals (stamp);
