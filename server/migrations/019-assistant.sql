CREATE TABLE assistant_requests (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  prompt text NOT NULL,
  answer text NOT NULL,
  sources jsonb NOT NULL,
  -- All that the model was shown. The answer is visible for as long as that is.
  grounds jsonb NOT NULL,
  "proposedAction" jsonb,
  -- Chosen beforehand, so that however often a proposal is confirmed it makes one record.
  "recordId" uuid CHECK (("recordId" IS NULL) = ("proposedAction" IS NULL)),
  "confirmedAt" timestamptz,
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON assistant_requests ("createdById", "createdAt", id);
