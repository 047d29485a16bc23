-- An upload, and the attachment that it becomes. The row is made before its folder on disk and deleted after
-- it, so no file is ever without one.
CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  name text NOT NULL,
  size bigint NOT NULL,
  received bigint NOT NULL CHECK (received BETWEEN 0 AND size),
  state text NOT NULL CHECK (state IN ('arriving', 'ready', 'attached', 'discarded')),
  "changedAt" timestamptz NOT NULL,
  "leaseId" uuid,
  "leaseEndsAt" timestamptz,
  mime text,
  "durationSec" double precision,
  width integer,
  height integer,
  holder text,
  "recordId" uuid,
  position integer,
  CHECK (state IN ('arriving', 'discarded') OR (received = size AND mime IS NOT NULL)),
  CHECK (num_nonnulls(holder, "recordId", position) = CASE state WHEN 'attached' THEN 3 ELSE 0 END),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON attachments ("recordId", position) WHERE "recordId" IS NOT NULL;
CREATE INDEX ON attachments ("changedAt") WHERE state <> 'attached';
