-- Wi-Fi is also wifi.
CREATE FUNCTION also_joined(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN strpos($1, '-') = 0 THEN $1 ELSE $1 || ' ' || array_to_string(ARRAY(
    SELECT halves[1] || halves[2] FROM regexp_matches($1, '\m([[:alpha:]]+)-([[:alpha:]][[:alnum:]]*)', 'g') AS halves), ' ') END;

CREATE OR REPLACE FUNCTION searchable(text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN words_of(also_joined($1) || ' ' || array_to_string(ARRAY(SELECT (regexp_matches($1, '[[:alpha:]]([0-9]+)', 'g'))[1]), ' '));
UPDATE tasks SET words = DEFAULT WHERE title || description LIKE '%-%';
UPDATE tickets SET words = DEFAULT WHERE title || description LIKE '%-%';
UPDATE invoices SET words = DEFAULT WHERE client || reference LIKE '%-%';

-- The stems of a text's words in English and in French. Accents are gone before stemming, so that "conges" finds
-- "congés", and without them the French rules would miss the feminine endings that are taken off here.
CREATE FUNCTION stems_of(text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (SELECT to_tsvector('english', bare) || to_tsvector('french', regexp_replace(bare, '(e|ier)es?\M', '\1', 'g'))
    FROM regexp_replace(folded($1), '[[:punct:]\u00a0\u202f]', ' ', 'g') AS bare);

CREATE TABLE articles (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  title text NOT NULL,
  "sortName" text NOT NULL GENERATED ALWAYS AS (left(folded(title), 500)) STORED,
  category text NOT NULL,
  body text NOT NULL,
  -- The body without its Markdown, a line for each block.
  prose text NOT NULL,
  -- Counts the changes of the body.
  revision integer NOT NULL DEFAULT 1,
  "updatedAt" timestamptz NOT NULL,
  "updatedById" uuid NOT NULL,
  "titleWords" tsvector NOT NULL GENERATED ALWAYS AS (words_of(title)) STORED,
  words tsvector NOT NULL GENERATED ALWAYS AS (
    setweight(stems_of(title), 'A') || setweight(stems_of(category), 'B') || stems_of(prose)
      || searchable(title || ' ' || category || ' ' || prose)
  ) STORED,
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("updatedById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON articles ("workspaceId", "sortName", id);
CREATE INDEX ON articles ("workspaceId", category, "sortName", id);
CREATE INDEX ON articles USING gin (words) WITH (fastupdate = off);
CREATE INDEX ON articles ("workspaceId", "updatedAt", id);
