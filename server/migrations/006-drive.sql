CREATE TABLE file_items (
  id uuid PRIMARY KEY,
  "workspaceId" uuid NOT NULL,
  "createdById" uuid NOT NULL REFERENCES members,
  "createdAt" timestamptz NOT NULL,
  "ownerId" uuid NOT NULL,
  "parentId" uuid REFERENCES file_items,
  kind text NOT NULL CHECK (kind IN ('folder', 'file')),
  name text NOT NULL,
  -- Folders first. Numbers are padded, so that "Week 2" comes before "Week 10".
  "sortName" text NOT NULL GENERATED ALWAYS AS (
    CASE kind WHEN 'folder' THEN 'a' ELSE 'b' END || left(regexp_replace(
      regexp_replace(folded(name), '[0-9]+', '00000000\&', 'g'), '0*([0-9]{9,})', '\1', 'g'
    ), 500)
  ) STORED,
  "sharedWith" uuid[] NOT NULL DEFAULT '{}',
  "sharedToEdit" uuid[] NOT NULL DEFAULT '{}' CHECK ("sharedToEdit" <@ "sharedWith"),
  "ancestorIds" uuid[] NOT NULL DEFAULT '{}',
  "readerIds" uuid[] NOT NULL DEFAULT '{}',
  "editorIds" uuid[] NOT NULL DEFAULT '{}',
  "deletedAt" timestamptz,
  "deletedById" uuid REFERENCES members,
  "deletedWithId" uuid,
  CONSTRAINT file_items_depth CHECK (kind = 'file' OR cardinality("ancestorIds") < 32),
  FOREIGN KEY ("ownerId", "workspaceId") REFERENCES members (id, "workspaceId")
);
CREATE UNIQUE INDEX file_items_name ON file_items ("ownerId", "parentId", lower(name)) NULLS NOT DISTINCT
  WHERE "deletedAt" IS NULL;
CREATE INDEX ON file_items ("parentId", "sortName", id);
CREATE INDEX ON file_items ("ownerId");
CREATE INDEX ON file_items ("workspaceId", "deletedAt", id) WHERE "deletedWithId" = id;
CREATE INDEX ON file_items USING gin ("ancestorIds") WITH (fastupdate = off);
CREATE INDEX ON file_items USING gin ("readerIds") WITH (fastupdate = off);
CREATE INDEX ON file_items USING gin ("sharedWith") WITH (fastupdate = off);
