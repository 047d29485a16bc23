-- The day on which the money moved, where "reimbursedAt" is when that was noted.
ALTER TABLE expenses ADD "paidDate" date;
UPDATE expenses SET "paidDate" = ("reimbursedAt" AT TIME ZONE 'UTC')::date WHERE "reimbursedAt" IS NOT NULL;
ALTER TABLE expenses ADD CHECK (("paidDate" IS NULL) = ("reimbursedAt" IS NULL));

-- Empty for one that was voided as a draft, and so never counted.
ALTER TABLE invoices ADD "voidDate" date CHECK ("voidDate" IS NULL OR status = 'void');
CREATE INDEX ON invoices ("workspaceId", "voidDate") WHERE "voidDate" IS NOT NULL;

-- Tax that is refunded is negative.
ALTER TABLE payslips DROP CONSTRAINT payslips_check,
  ADD CONSTRAINT payslips_check CHECK (net = gross - deductions - tax AND least(gross, deductions, net) >= 0);
