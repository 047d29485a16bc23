ALTER TABLE workspaces
  ADD "sellerName" text NOT NULL DEFAULT '',
  ADD "sellerAddress" text NOT NULL DEFAULT '',
  ADD "sellerEmail" text,
  ADD "sellerPhone" text NOT NULL DEFAULT '',
  ADD "sellerTaxId" text NOT NULL DEFAULT '',
  ADD "sellerPayment" text NOT NULL DEFAULT '',
  ADD "sellerTerms" text NOT NULL DEFAULT '',
  ADD "invoicePrefix" text NOT NULL DEFAULT 'INV-';

-- INV-0042 has the place 42 in the series inv-.
CREATE FUNCTION series_of(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(rtrim($1, '0123456789'));
CREATE FUNCTION place_in_series(text) RETURNS numeric LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN substring($1 FROM '[0123456789]+\Z')::numeric;

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  number text NOT NULL,
  client text NOT NULL,
  "clientAddress" text NOT NULL DEFAULT '',
  "clientEmail" text,
  "clientTaxId" text NOT NULL DEFAULT '',
  reference text NOT NULL DEFAULT '',
  lines jsonb NOT NULL,
  "taxRate" numeric NOT NULL CHECK ("taxRate" BETWEEN 0 AND 1),
  currency text NOT NULL,
  total numeric NOT NULL CHECK (total >= 0),
  "issueDate" date NOT NULL,
  "dueDate" date NOT NULL,
  locale text NOT NULL,
  notes text NOT NULL DEFAULT '',
  -- Overdue is not stored: it follows from the due date.
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'paid', 'void')),
  -- The seller's details as they were when it stopped being a draft.
  seller jsonb CHECK ((seller IS NULL) = (status = 'draft')),
  "paidDate" date CHECK (("paidDate" IS NOT NULL) = (status = 'paid')),
  revision integer NOT NULL DEFAULT 1,
  -- For each language, the id of its stored PDF and a digest of all that it says.
  pdfs jsonb NOT NULL DEFAULT '{}',
  words tsvector NOT NULL GENERATED ALWAYS AS (
    searchable(number || ' ' || coalesce(place_in_series(number)::text, '') || ' ' || client || ' ' || reference)
  ) STORED,
  CONSTRAINT invoices_dates CHECK ("issueDate" <= "dueDate"),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE UNIQUE INDEX invoices_number ON invoices ("workspaceId", lower(number));
CREATE INDEX ON invoices ("workspaceId", series_of(number), place_in_series(number));
CREATE INDEX ON invoices ("workspaceId", "createdAt", id);
CREATE INDEX ON invoices ("workspaceId", status, "createdAt", id);
CREATE INDEX ON invoices ("workspaceId", lower(client), "createdAt", id);
CREATE INDEX ON invoices ("createdById", "createdAt", id);
CREATE INDEX ON invoices ("workspaceId", "dueDate", id) INCLUDE (currency, total, "createdById") WHERE status = 'sent';
CREATE INDEX ON invoices USING gin (words);

CREATE TABLE invoice_mails (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "invoiceId" uuid NOT NULL REFERENCES invoices,
  "to" text NOT NULL,
  "replyTo" text NOT NULL,
  message text NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
  -- It failed because the mail server turned it away.
  refused boolean NOT NULL DEFAULT false,
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON invoice_mails ("invoiceId", "createdAt");
CREATE INDEX ON invoice_mails ("workspaceId", "to", "createdAt");
