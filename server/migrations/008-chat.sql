ALTER TABLE members ADD "photoId" uuid REFERENCES attachments ON DELETE SET NULL;
CREATE INDEX ON members ("photoId") WHERE "photoId" IS NOT NULL;
CREATE INDEX ON members ("workspaceId", department) WHERE "deactivatedAt" IS NULL;

CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  kind text NOT NULL CHECK (kind IN ('direct', 'channel')),
  name text CHECK ((name IS NULL) = (kind = 'direct')),
  "sortName" text GENERATED ALWAYS AS (folded(name)) STORED,
  open boolean NOT NULL CHECK (kind = 'channel' OR NOT open),
  -- Sorted for a direct conversation, so that two people have only one.
  "memberIds" uuid[] NOT NULL,
  -- These three change with every message. No index names them, which keeps that cheap.
  "lastSeq" integer NOT NULL DEFAULT 0,
  version integer NOT NULL DEFAULT 0,
  "activeAt" timestamptz NOT NULL,
  UNIQUE (id, "workspaceId"),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX ON conversations ("memberIds") WHERE kind = 'direct';
CREATE UNIQUE INDEX conversations_open_name ON conversations ("workspaceId", "sortName") WHERE open;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "conversationId" uuid NOT NULL,
  -- Counts from 1 with no gap, so a deleted message keeps its row, emptied.
  seq integer NOT NULL,
  -- The conversation's version at this message's last change.
  version integer NOT NULL,
  body text NOT NULL,
  mentions uuid[] NOT NULL DEFAULT '{}',
  "replyToId" uuid REFERENCES messages,
  "fileKind" text CHECK ("fileKind" IN ('photo', 'video', 'voice', 'file')),
  reactions jsonb NOT NULL DEFAULT '[]',
  "writtenAt" timestamptz NOT NULL,
  offline boolean NOT NULL DEFAULT false,
  "editedAt" timestamptz,
  "deletedAt" timestamptz CHECK ("deletedAt" IS NULL OR body = ''),
  UNIQUE ("conversationId", seq),
  UNIQUE ("conversationId", version),
  FOREIGN KEY ("conversationId", "workspaceId") REFERENCES conversations (id, "workspaceId"),
  FOREIGN KEY ("createdById", "workspaceId") REFERENCES members (id, "workspaceId")
);
-- What is unread is a subtraction: all that follows a receipt, less one's own and the deleted.
CREATE INDEX ON messages ("createdById", "conversationId", seq);
CREATE INDEX ON messages ("conversationId", seq) WHERE "deletedAt" IS NOT NULL;
CREATE INDEX ON messages ("conversationId", seq) WHERE mentions <> '{}';

-- One for each member of a conversation. A newcomer's starts at the last message, with no "lastReadAt".
CREATE TABLE read_receipts (
  "memberId" uuid NOT NULL,
  "conversationId" uuid NOT NULL,
  "workspaceId" uuid NOT NULL,
  seq integer NOT NULL,
  "lastReadAt" timestamptz,
  muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY ("memberId", "conversationId"),
  FOREIGN KEY ("conversationId", "workspaceId") REFERENCES conversations (id, "workspaceId"),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON read_receipts ("conversationId", seq) WHERE "lastReadAt" IS NOT NULL;
CREATE INDEX ON read_receipts ("conversationId") WHERE muted;

CREATE INDEX ON notification_toggles ("workspaceId", name) WHERE NOT enabled;
