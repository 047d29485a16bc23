// One request at a time may write to an upload, on whichever server. A lock would hold a connection for as long
// as the slowest sender takes, so the right to write is a short lease, which is renewed while bytes arrive.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { updateAll } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { conflict } from '../../core/errors.js';
import { Attachment } from './models.js';

const LIFE = 4 * SECOND;
const RENEW_AFTER = SECOND;
const ASK_EVERY = 100;

export const wrongOffset = () => conflict('wrong_offset');

/** The right to write at `offset`. It waits for a sender that has stalled or died, and not for a live one. */
export async function takeLease(id, offset) {
  const leaseId = randomUUID();
  const atOffset = sql`id = ${id} AND state = 'arriving' AND received = ${offset}`;
  let renewedAt;

  async function extendIf(condition) {
    renewedAt = performance.now();
    const rows = await rowsOf(sql`
      UPDATE attachments SET "changedAt" = ${new Date()},
        "leaseId" = ${leaseId}, "leaseEndsAt" = now() + ${LIFE} * interval '1 ms'
      WHERE ${atOffset} AND (${condition}) RETURNING id`);
    return rows.length > 0;
  }

  const deadline = performance.now() + LIFE + RENEW_AFTER;
  while (!(await extendIf(sql`"leaseId" IS NULL OR "leaseEndsAt" < now()`))) {
    const [stillDue] = await rowsOf(sql`SELECT id FROM attachments WHERE ${atOffset}`);
    if (!stillDue) throw wrongOffset();
    if (renewedAt > deadline) throw conflict('chunk_under_way');
    await sleep(ASK_EVERY);
  }

  return {
    /** To call before each write. It throws once another request has taken over. */
    async keep() {
      const isFresh = performance.now() - renewedAt < RENEW_AFTER;
      if (!isFresh && !(await extendIf(sql`"leaseId" = ${leaseId}`))) throw wrongOffset();
    },

    /** Gives the upload with these changes saved, or nothing if the lease was lost. */
    async end(changes) {
      const freed = { ...changes, leaseId: null, leaseEndsAt: null, changedAt: new Date() };
      return (await updateAll(Attachment, { id, leaseId, state: 'arriving' }, freed))[0];
    },
  };
}
