ALTER TABLE members ADD "proposedEmail" text;
