-- Its creator is whoever published it, and its member the only one who reads it.
CREATE TABLE payslips (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  period text NOT NULL,
  currency text NOT NULL,
  gross numeric NOT NULL,
  deductions numeric NOT NULL,
  tax numeric NOT NULL,
  net numeric NOT NULL,
  "fileId" uuid,
  "publishedAt" timestamptz NOT NULL,
  CHECK (net = gross - deductions - tax AND least(deductions, tax, net) >= 0),
  CONSTRAINT payslips_period UNIQUE ("memberId", period),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON payslips ("workspaceId", "publishedAt", id);
CREATE INDEX ON payslips ("workspaceId", period, "publishedAt", id);

ALTER TABLE members ADD "hasSignedIn" boolean NOT NULL DEFAULT false;
-- A first sign-in leaves a language.
UPDATE members SET "hasSignedIn" = true WHERE locale IS NOT NULL;

-- Its creator gave its member another password or address, and so could read their payslips.
CREATE TABLE sign_in_changes (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  "byName" text NOT NULL,
  changed text NOT NULL CHECK (changed IN ('password', 'email', 'both')),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON sign_in_changes ("memberId", "createdAt");
