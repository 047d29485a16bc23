ALTER TABLE workspaces ADD "ticketHandlerId" uuid,
  ADD CONSTRAINT workspaces_ticket_handler FOREIGN KEY ("ticketHandlerId", id) REFERENCES members (id, "workspaceId");

CREATE TABLE tickets (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  number integer NOT NULL,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  priority text NOT NULL DEFAULT 'medium' CHECK (priority IN ('low', 'medium', 'high', 'urgent')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'resolved', 'closed')),
  "assigneeId" uuid NOT NULL,
  words tsvector NOT NULL GENERATED ALWAYS AS (searchable(number::text || ' ' || title || ' ' || description)) STORED,
  UNIQUE ("workspaceId", number),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("assigneeId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON tickets ("workspaceId", status, number);
CREATE INDEX ON tickets ("createdById", number);
CREATE INDEX ON tickets ("assigneeId", number);
CREATE INDEX ON tickets USING gin (words);

-- A step of a ticket's timeline: a new status or a new assignee. It has both when raised, and neither for an edit.
CREATE TABLE ticket_steps (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  "ticketId" uuid NOT NULL REFERENCES tickets,
  "actorId" uuid NOT NULL REFERENCES members,
  at timestamptz NOT NULL,
  status text,
  "assigneeId" uuid REFERENCES members
);
CREATE INDEX ON ticket_steps ("ticketId", id);
