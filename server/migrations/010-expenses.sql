ALTER TABLE workspaces
  ADD "expenseCategories" text[] NOT NULL DEFAULT '{travel,meals,lodging,supplies,software,other}';

-- The sum of its approved expenses in each currency.
ALTER TABLE projects ADD "expenseTotals" jsonb NOT NULL DEFAULT '{}';

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL CHECK ("memberId" = "createdById"),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'submitted', 'approved', 'rejected')),
  reason text NOT NULL DEFAULT '',
  "decidedById" uuid,
  "decidedAt" timestamptz,
  note text,
  amount numeric(10, 4) NOT NULL CHECK (amount > 0 AND amount <= 100000),
  currency text NOT NULL,
  category text NOT NULL,
  date date NOT NULL,
  "projectId" uuid,
  "receiptId" uuid,
  recurrence text NOT NULL DEFAULT 'none' CHECK (recurrence IN ('none', 'weekly', 'monthly')),
  "nextDate" date,
  "lastDraftDate" date,
  "originId" uuid REFERENCES expenses ON DELETE SET NULL,
  "submittedAt" timestamptz,
  "reimbursedAt" timestamptz,
  "rejectedById" uuid,
  "rejectedAt" timestamptz,
  "rejectionNote" text,
  CHECK (("nextDate" IS NULL) = (recurrence = 'none')),
  CHECK (("submittedAt" IS NULL) = (status = 'draft')),
  CHECK ("reimbursedAt" IS NULL OR status = 'approved'),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("decidedById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("rejectedById", "workspaceId") REFERENCES members (id, "workspaceId"),
  CONSTRAINT expenses_project FOREIGN KEY ("projectId", "workspaceId") REFERENCES projects (id, "workspaceId")
    ON DELETE SET NULL ("projectId")
);
CREATE INDEX ON expenses ("memberId", date, id);
CREATE INDEX ON expenses ("memberId", date, id) WHERE status = 'draft';
CREATE INDEX ON expenses ("workspaceId", date, id);
CREATE INDEX ON expenses ("workspaceId", status, date, id) WHERE "reimbursedAt" IS NULL;
CREATE INDEX ON expenses ("workspaceId", date, id) WHERE "reimbursedAt" IS NOT NULL;
CREATE INDEX ON expenses ("workspaceId", date, id) WHERE recurrence <> 'none';
CREATE INDEX ON expenses ("memberId", "submittedAt", id);
CREATE INDEX ON expenses ("memberId", status, "submittedAt", id);
CREATE INDEX ON expenses ("workspaceId", "submittedAt", id);
CREATE INDEX ON expenses ("workspaceId", status, "submittedAt", id) INCLUDE ("memberId");
CREATE INDEX ON expenses ("workspaceId", "nextDate") WHERE "nextDate" IS NOT NULL;
CREATE INDEX ON expenses ("projectId", date, id) WHERE "projectId" IS NOT NULL;
CREATE INDEX ON expenses ("originId") WHERE "originId" IS NOT NULL;
