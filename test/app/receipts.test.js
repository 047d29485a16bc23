import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterUploads } from '../../src/services/uploads/afterUploads.js';
import { createCompany } from '../support/company.js';
import { addExpense } from '../support/expenses.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

test('a correction that is sent again, once the device has let go of its receipt, leaves the receipt on', async () => {
  const { report } = await createCompany(server);
  const url = `/expenses/${(await addExpense(report)).id}`;
  const { id: receiptId } = await upload(report, 'Till.png', DOT_PNG);
  const held = new Set([receiptId]);
  const uploader = { whenSent: (ids) => ids.filter((id) => held.has(id)), forget: (id) => held.delete(id) };
  const send = () =>
    afterUploads(uploader, ({ data }) => report.api.patch(url, data), {
      data: { receiptId, attachmentIds: [receiptId] },
    });
  assert.deepEqual([(await send()).receiptId, (await send()).receiptId], [receiptId, receiptId]);
});
