ALTER TABLE workspaces
  ADD "annualAllowance" numeric(8, 2) NOT NULL DEFAULT 25 CHECK ("annualAllowance" >= 0),
  ADD "sickAllowance" numeric(8, 2) NOT NULL DEFAULT 10 CHECK ("sickAllowance" >= 0),
  ADD "unpaidAllowance" numeric(8, 2) NOT NULL DEFAULT 30 CHECK ("unpaidAllowance" >= 0),
  ADD "carryOverCap" numeric(8, 2) CHECK ("carryOverCap" >= 0),
  ADD "leaveYearMonth" integer NOT NULL DEFAULT 1 CHECK ("leaveYearMonth" BETWEEN 1 AND 12);

CREATE TABLE holidays (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  date date NOT NULL,
  name text NOT NULL,
  CONSTRAINT holidays_date UNIQUE ("workspaceId", date),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  "decidedById" uuid REFERENCES members,
  "decidedAt" timestamptz,
  note text,
  reason text NOT NULL,
  type text NOT NULL CHECK (type IN ('annual', 'sick', 'unpaid')),
  start date NOT NULL,
  "end" date NOT NULL CHECK ("end" >= start),
  half text CHECK (half IS NULL OR (half IN ('am', 'pm') AND start = "end")),
  -- A holiday that is added later can bring it down to 0.
  days numeric(8, 2) NOT NULL CHECK (days >= 0),
  "cancelledById" uuid REFERENCES members,
  "cancelledAt" timestamptz,
  "cancelNote" text,
  CHECK (status = 'cancelled' OR (status = 'pending') = ("decidedById" IS NULL)),
  CHECK ((status = 'cancelled') = ("cancelledById" IS NOT NULL)),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId"),
  CONSTRAINT leave_no_overlap EXCLUDE USING gist (
    "memberId" WITH =,
    tsrange(
      start + CASE half WHEN 'pm' THEN time '12:00' ELSE time '00:00' END,
      "end" + CASE half WHEN 'am' THEN time '12:00' ELSE time '24:00' END
    ) WITH &&
  ) WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX ON leave_requests ("workspaceId", status, "createdAt", id);
CREATE INDEX ON leave_requests ("workspaceId", "createdAt", id);
CREATE INDEX ON leave_requests ("memberId", "createdAt", id);
CREATE INDEX ON leave_requests ("memberId") WHERE status = 'pending';
CREATE INDEX ON leave_requests ("memberId", "end", start) WHERE status IN ('pending', 'approved');
CREATE INDEX ON leave_requests ("workspaceId", "end", id, start) WHERE status IN ('pending', 'approved');

CREATE TABLE leave_balances (
  "workspaceId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  type text NOT NULL,
  "daysTotal" numeric(8, 2) NOT NULL CHECK ("daysTotal" >= 0),
  "daysUsed" numeric(8, 2) NOT NULL DEFAULT 0 CHECK ("daysUsed" >= 0),
  -- How much of the total is this year's allowance.
  "daysGranted" numeric(8, 2) NOT NULL,
  "closedYears" jsonb NOT NULL DEFAULT '[]',
  "renewedUpTo" timestamptz NOT NULL,
  PRIMARY KEY ("memberId", type),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON leave_balances ("workspaceId");

CREATE TABLE leave_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  "workspaceId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  type text NOT NULL,
  kind text NOT NULL,
  "authorId" uuid REFERENCES members,
  at timestamptz NOT NULL,
  reason text,
  "requestId" uuid REFERENCES leave_requests,
  start date,
  "end" date,
  days numeric(8, 2) NOT NULL,
  "daysTotal" numeric(8, 2) NOT NULL,
  "daysUsed" numeric(8, 2) NOT NULL,
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON leave_changes ("memberId", position, id);

-- However a member is added, they start with the allowances. The lock waits for a change of those to end.
CREATE FUNCTION open_leave_balances(member members, since timestamptz) RETURNS void LANGUAGE sql AS $$
  WITH terms AS (
    SELECT * FROM workspaces WHERE id = member."workspaceId" FOR SHARE
  ), opened AS (
    INSERT INTO leave_balances ("workspaceId", "memberId", type, "daysTotal", "daysGranted", "renewedUpTo")
    SELECT terms.id, member.id, type, days, days, since
    FROM terms, LATERAL (
      VALUES ('unpaid', "unpaidAllowance"), ('sick', "sickAllowance"), ('annual', "annualAllowance")
    ) AS allowance (type, days)
    RETURNING *
  )
  INSERT INTO leave_changes ("workspaceId", "memberId", type, kind, at, days, "daysTotal", "daysUsed")
  SELECT "workspaceId", "memberId", type, 'opened', since, "daysTotal", "daysTotal", 0 FROM opened
$$;

CREATE FUNCTION open_new_leave_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM open_leave_balances(NEW, NEW."createdAt");
  RETURN NULL;
END
$$;

CREATE TRIGGER open_leave_balances AFTER INSERT ON members
  FOR EACH ROW EXECUTE FUNCTION open_new_leave_balances();

SELECT open_leave_balances(members, now()) FROM members;
