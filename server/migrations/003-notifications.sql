CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "actorId" uuid,
  type text NOT NULL,
  -- The type says which table this is in.
  "recordId" uuid NOT NULL,
  params jsonb NOT NULL,
  once text,
  "createdAt" timestamptz NOT NULL,
  "readAt" timestamptz,
  "digestedAt" timestamptz,
  UNIQUE ("recordId", "memberId", type, once),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId"),
  FOREIGN KEY ("actorId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON notifications ("memberId", "createdAt", id);
CREATE INDEX ON notifications ("memberId", "createdAt", id) WHERE "readAt" IS NULL;
CREATE INDEX ON notifications ("workspaceId", "memberId") WHERE "readAt" IS NULL AND "digestedAt" IS NULL;

-- A toggle without a row is on.
CREATE TABLE notification_toggles (
  "memberId" uuid NOT NULL,
  name text NOT NULL,
  "workspaceId" uuid NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY ("memberId", name),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);

CREATE TABLE devices (
  "pushId" text PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "sessionId" uuid NOT NULL CONSTRAINT devices_session REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON devices ("sessionId");
CREATE INDEX ON devices ("memberId");

-- A new password or a deactivation ends sign-ins without deleting them. This runs at the commit, by when the
-- one that carries on has the new epoch.
CREATE FUNCTION forget_signed_out_devices() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  DELETE FROM devices USING sessions
  WHERE devices."memberId" = NEW.id AND sessions.id = devices."sessionId" AND sessions.epoch < NEW."signInEpoch";
  RETURN NULL;
END';
CREATE CONSTRAINT TRIGGER devices_follow_sign_ins AFTER UPDATE OF "signInEpoch" ON members
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION forget_signed_out_devices();

ALTER TABLE attendance_entries ADD "missReported" boolean NOT NULL DEFAULT false;
UPDATE attendance_entries SET "missReported" = true WHERE status = 'missed';
CREATE INDEX ON attendance_entries (deadline) WHERE status = 'missed' AND NOT "missReported";
