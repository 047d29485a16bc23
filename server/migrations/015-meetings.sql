CREATE TABLE meetings (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "organiserId" uuid NOT NULL,
  -- The organiser and the invitees, so that one index finds all of a member's meetings.
  "memberIds" uuid[] NOT NULL CHECK ("organiserId" = ANY("memberIds")),
  -- Yes or no, by invitee.
  answers jsonb NOT NULL DEFAULT '{}',
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  place text NOT NULL DEFAULT '',
  link text NOT NULL DEFAULT '',
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL CHECK ("end" > start),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
  -- By these a calendar knows which of two files is the later.
  revision integer NOT NULL DEFAULT 0,
  "revisedAt" timestamptz NOT NULL,
  FOREIGN KEY ("organiserId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON meetings ("workspaceId", start, id);
CREATE INDEX ON meetings USING gin ("memberIds") WITH (fastupdate = off);
