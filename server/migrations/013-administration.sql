ALTER TABLE workspaces ADD "setupDismissed" boolean NOT NULL DEFAULT false;
UPDATE workspaces SET "setupDismissed" = (SELECT count(*) > 1 FROM members WHERE "workspaceId" = workspaces.id);

-- A budget is never converted, so it keeps its currency when the workspace takes another.
ALTER TABLE projects ADD currency text;
UPDATE projects SET currency = (SELECT currency FROM workspaces WHERE id = "workspaceId");
ALTER TABLE projects ALTER currency SET NOT NULL;

CREATE INDEX ON audit_events ("createdById", "createdAt", id);
CREATE INDEX ON audit_events ("workspaceId", action, "createdAt", id);
CREATE INDEX ON conversations ("createdById") WHERE kind = 'channel';
