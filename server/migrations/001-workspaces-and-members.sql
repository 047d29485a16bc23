CREATE EXTENSION IF NOT EXISTS unaccent;

-- Text without its letter case and accents, for searching and sorting.
CREATE FUNCTION folded(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent('unaccent'::regdictionary, $1));

CREATE TABLE workspaces (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  slug text NOT NULL CONSTRAINT workspaces_slug UNIQUE,
  currency text NOT NULL,
  "timeZone" text NOT NULL,
  "firstWeekday" integer NOT NULL CHECK ("firstWeekday" BETWEEN 1 AND 7),
  "createdAt" timestamptz NOT NULL
);

CREATE TABLE permissions (
  "workspaceId" uuid NOT NULL REFERENCES workspaces,
  role text NOT NULL,
  module text NOT NULL,
  scope text NOT NULL CHECK (scope IN ('none', 'own', 'team', 'all')),
  "canEdit" boolean NOT NULL,
  "canApprove" boolean NOT NULL,
  PRIMARY KEY ("workspaceId", role, module)
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL REFERENCES workspaces,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  name text NOT NULL,
  "sortName" text NOT NULL GENERATED ALWAYS AS (folded(name)) STORED,
  email text NOT NULL CHECK (email = lower(email)),
  role text NOT NULL CHECK (role IN ('employee', 'manager', 'finance', 'admin')),
  department text NOT NULL DEFAULT '',
  "managerId" uuid CHECK ("managerId" <> id),
  locale text CHECK (locale IN ('en', 'fr')),
  "passwordHash" text,
  "mustChangePassword" boolean NOT NULL DEFAULT false,
  "signInEpoch" integer NOT NULL DEFAULT 0,
  "deactivatedAt" timestamptz,
  CONSTRAINT members_email UNIQUE ("workspaceId", email),
  -- Other tables refer to this pair, so that no row can name a member of another workspace.
  UNIQUE (id, "workspaceId"),
  FOREIGN KEY ("managerId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON members ("workspaceId", "sortName", id);
CREATE INDEX ON members ("workspaceId", role);
CREATE INDEX ON members ("managerId");

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  epoch integer NOT NULL,
  generation integer NOT NULL,
  "codeUsedAt" timestamptz,
  "usedAt" timestamptz NOT NULL,
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);

CREATE TABLE sign_in_codes (
  "memberId" uuid PRIMARY KEY REFERENCES members,
  seed uuid NOT NULL,
  "requestedAt" timestamptz NOT NULL,
  "triesLeft" integer NOT NULL CHECK ("triesLeft" >= 0)
);

-- The shape that rate-limiter-flexible reads and writes.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  action text NOT NULL,
  "recordId" uuid,
  "memberId" uuid,
  details jsonb NOT NULL,
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON audit_events ("workspaceId", "createdAt", id);
CREATE INDEX ON audit_events ("memberId", "createdAt", id);
CREATE INDEX ON audit_events ("recordId");
