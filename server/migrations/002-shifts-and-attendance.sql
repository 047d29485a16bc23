CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS intarray;

CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  start text NOT NULL CHECK (start ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  "end" text NOT NULL CHECK ("end" ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  weekdays integer[] NOT NULL CHECK (cardinality(weekdays) > 0 AND weekdays <@ ARRAY[1, 2, 3, 4, 5, 6, 7]),
  "validFrom" date NOT NULL,
  "validTo" date CONSTRAINT shifts_dates_in_order CHECK ("validTo" >= "validFrom"),
  "oneDay" boolean NOT NULL,
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId"),
  CONSTRAINT shifts_single_day CHECK (
    NOT "oneDay"
    OR ("validTo" IS NOT DISTINCT FROM "validFrom" AND weekdays = ARRAY[extract(isodow FROM "validFrom")::integer])
  ),
  -- A date has at most one regular shift, and at most one single-day shift that overrides it.
  CONSTRAINT shifts_no_overlap EXCLUDE USING gist (
    "memberId" WITH =,
    ("oneDay"::integer) WITH =,
    daterange("validFrom", "validTo", '[]') WITH &&,
    weekdays WITH &&
  )
);
CREATE INDEX ON shifts ("memberId", "validFrom");
CREATE INDEX ON shifts ("workspaceId", "validFrom", id);

CREATE TABLE shift_changes (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  "decidedById" uuid REFERENCES members,
  "decidedAt" timestamptz,
  note text,
  reason text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('permanent', 'one_day')),
  date date CHECK (date IS NOT NULL OR kind = 'permanent'),
  weekdays integer[] NOT NULL,
  "newStart" text NOT NULL,
  "newEnd" text NOT NULL,
  "previousStart" text,
  "previousEnd" text,
  CHECK ((status = 'pending') = ("decidedById" IS NULL)),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON shift_changes ("workspaceId", status, "createdAt", id);
CREATE INDEX ON shift_changes ("workspaceId", "createdAt", id);
CREATE INDEX ON shift_changes ("memberId", "createdAt", id);

CREATE TABLE attendance_entries (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'closed', 'missed', 'absent')),
  "clockIn" timestamptz NOT NULL,
  "clockOut" timestamptz CONSTRAINT entries_end_after_start CHECK ("clockOut" >= "clockIn"),
  hours numeric(8, 2) NOT NULL,
  lat double precision,
  lng double precision,
  "scheduledStart" timestamptz,
  "scheduledEnd" timestamptz NOT NULL,
  deadline timestamptz NOT NULL,
  "suggestedClockOut" timestamptz,
  "clockInOffline" boolean NOT NULL DEFAULT false,
  "clockInDeviceTime" timestamptz,
  "clockInReceivedAt" timestamptz,
  "clockOutOffline" boolean NOT NULL DEFAULT false,
  "clockOutDeviceTime" timestamptz,
  "clockOutReceivedAt" timestamptz,
  "clockSkewed" boolean NOT NULL DEFAULT false,
  "reviewedById" uuid REFERENCES members,
  "reviewedAt" timestamptz,
  reason text,
  CHECK ((status = 'closed') = ("clockOut" IS NOT NULL) AND (status = 'closed' OR hours = 0)),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId"),
  -- An open entry holds its time up to its deadline. So a second clock-in is turned away until then,
  -- and let through afterwards, whether or not the entry has been marked as missed.
  CONSTRAINT entries_no_overlap EXCLUDE USING gist (
    "memberId" WITH =,
    tstzrange("clockIn", coalesce("clockOut", deadline)) WITH &&
  ) WHERE (status IN ('open', 'closed'))
);
CREATE INDEX ON attendance_entries ("memberId", "clockIn", id);
CREATE INDEX ON attendance_entries ("workspaceId", "clockIn", id);
CREATE INDEX ON attendance_entries ("workspaceId", status, deadline) WHERE status IN ('open', 'missed');

CREATE TABLE attendance_corrections (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "memberId" uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  "decidedById" uuid REFERENCES members,
  "decidedAt" timestamptz,
  note text,
  reason text NOT NULL,
  "entryId" uuid REFERENCES attendance_entries ON DELETE SET NULL,
  "clockIn" timestamptz,
  "clockOut" timestamptz,
  "previousClockIn" timestamptz,
  "previousClockOut" timestamptz,
  CHECK ("clockIn" IS NOT NULL OR "clockOut" IS NOT NULL),
  CHECK ((status = 'pending') = ("decidedById" IS NULL)),
  FOREIGN KEY ("memberId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE INDEX ON attendance_corrections ("workspaceId", status, "createdAt", id);
CREATE INDEX ON attendance_corrections ("workspaceId", "createdAt", id);
CREATE INDEX ON attendance_corrections ("memberId", "createdAt", id);
CREATE INDEX ON attendance_corrections ("entryId");
