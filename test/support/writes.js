// Tells what a server in this process has written, far more cheaply than comparing its database and files would.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { runPrepared, sequelize } from '../../server/core/database/connection.js';

// The log is a table too, so what is rolled back leaves nothing in it.
const LOGGING = `
  CREATE SCHEMA watch;
  CREATE UNLOGGED TABLE watch.writes (name text, before jsonb, after jsonb);
  CREATE FUNCTION watch.note() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO watch.writes (name, before, after) VALUES (TG_TABLE_NAME, to_jsonb(OLD), to_jsonb(NEW));
    RETURN NULL;
  END $$;
  DO $$ DECLARE name text; BEGIN
    FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
      EXECUTE format(
        'CREATE TRIGGER watch AFTER INSERT OR UPDATE OR DELETE ON %I FOR EACH ROW EXECUTE FUNCTION watch.note()', name);
    END LOOP;
  END $$`;

const TAKING = `WITH taken AS (DELETE FROM watch.writes RETURNING *)
  SELECT name FROM taken WHERE before IS NULL OR after IS NULL
  UNION SELECT name || '.' || key FROM taken, jsonb_each(after) WHERE value <> before -> key`;

/**
 * Gives a function that names what was committed since it was last called: the table of a row that was added or
 * removed, and the `table.column` of a value that changed.
 */
export async function watchRows(server) {
  await server.sql(LOGGING);
  let wasAsked = false;
  sequelize.addHook('beforePoolAcquire', () => void (wasAsked = true));
  return async () => {
    const rows = wasAsked ? await runPrepared(TAKING) : [];
    wasAsked = false;
    return rows.map(({ name }) => name);
  };
}

/** The size of each file in DATA_DIR that holds anything, by its path there. */
export const filesOf = ({ env }) =>
  Object.fromEntries(
    readdirSync(env.DATA_DIR, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => path.join(parentPath, name))
      .map((file) => [file, statSync(file).size])
      .filter(([, size]) => size > 0),
  );
