CREATE TABLE assets (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  name text NOT NULL,
  "sortName" text NOT NULL GENERATED ALWAYS AS (left(folded(name), 255)) STORED,
  serial text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  "assignedTo" uuid,
  "assignedAt" timestamptz,
  retired boolean NOT NULL DEFAULT false,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN retired THEN 'retired' WHEN "assignedTo" IS NULL THEN 'available' ELSE 'assigned' END
  ) STORED,
  -- What an import knew it by, for want of a serial number. It outlasts a change of name or of holder.
  "importedAs" text,
  words tsvector NOT NULL GENERATED ALWAYS AS (searchable(name || ' ' || serial || ' ' || notes)) STORED,
  CHECK (("assignedTo" IS NULL) = ("assignedAt" IS NULL)),
  CONSTRAINT assets_retired CHECK (NOT retired OR "assignedTo" IS NULL),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("assignedTo", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE UNIQUE INDEX assets_serial ON assets ("workspaceId", lower(serial)) WHERE serial <> '';
CREATE INDEX ON assets ("workspaceId", "sortName", id);
CREATE INDEX ON assets ("workspaceId", status, "sortName", id);
CREATE INDEX ON assets ("assignedTo");
CREATE INDEX ON assets USING gin (words);

-- A span of time for which a member had an asset.
CREATE TABLE asset_loans (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  "workspaceId" uuid NOT NULL,
  "assetId" uuid NOT NULL REFERENCES assets ON DELETE CASCADE,
  "memberId" uuid NOT NULL,
  "assignedAt" timestamptz NOT NULL,
  "returnedAt" timestamptz,
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON asset_loans ("assetId", id);
CREATE UNIQUE INDEX ON asset_loans ("assetId") WHERE "returnedAt" IS NULL;

-- An import adds thousands of members in one statement, so their leave balances are opened in one too.
DROP TRIGGER open_leave_balances ON members;
DROP FUNCTION open_new_leave_balances, open_leave_balances;

-- However a member is added, they start with the allowances. The lock waits for a change of those to end.
CREATE FUNCTION open_leave_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH terms AS (
    SELECT * FROM workspaces WHERE id IN (SELECT "workspaceId" FROM added) FOR SHARE
  ), opened AS (
    INSERT INTO leave_balances ("workspaceId", "memberId", type, "daysTotal", "daysGranted", "renewedUpTo")
    SELECT terms.id, added.id, type, days, days, added."createdAt"
    FROM added JOIN terms ON terms.id = added."workspaceId", LATERAL (
      VALUES ('unpaid', "unpaidAllowance"), ('sick', "sickAllowance"), ('annual', "annualAllowance")
    ) AS allowance (type, days)
    RETURNING *
  )
  INSERT INTO leave_changes ("workspaceId", "memberId", type, kind, at, days, "daysTotal", "daysUsed")
  SELECT "workspaceId", "memberId", type, 'opened', "renewedUpTo", "daysTotal", "daysTotal", 0 FROM opened;
  RETURN NULL;
END
$$;

CREATE TRIGGER open_leave_balances AFTER INSERT ON members REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION open_leave_balances();
