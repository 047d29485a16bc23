CREATE INDEX ON invoices ("workspaceId", "issueDate", id);
