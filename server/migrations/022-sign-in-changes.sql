-- Spares Home a look at sign_in_changes for the many members who have none.
ALTER TABLE members ADD "signInChangedAt" timestamptz;
