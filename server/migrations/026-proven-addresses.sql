ALTER TABLE members ADD "provenEmail" text;
ALTER TABLE sessions ADD "codeEmail" text;
