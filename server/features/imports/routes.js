import { IMPORT_TYPES, importQuery, templateQuery } from '@cadran/common/schemas/imports.js';
import pLimit from 'p-limit';
import { sendCsv } from '../../core/csv.js';
import { route } from '../../core/http/routes.js';
import { runtime } from '../../core/runtime.js';
import { bytesOf, headingOf } from './files.js';
import { assets } from './kinds/assets.js';
import { holidays } from './kinds/holidays.js';
import { members } from './kinds/members.js';
import { payslips } from './kinds/payslips.js';
import { outcome } from './replies.js';
import { importFile } from './service.js';

export const KINDS = [members, assets, payslips, holidays];

const AT_ONCE = 3;
const queues = new Map();

/** A file is held in memory, so those that wait for their turn stay unread. */
function importInTurn(kind, { viewer, query, body }) {
  if (!queues.has(viewer.workspaceId)) queues.set(viewer.workspaceId, pLimit(AT_ONCE));
  return queues.get(viewer.workspaceId)(async () =>
    importFile(viewer, kind, await bytesOf(viewer, body), query),
  );
}

function sendTemplate(kind, { viewer, query: { locale = viewer.locale }, res }) {
  const columns = Object.keys(kind.columns)
    .filter((key) => !kind.columns[key].unlisted && !kind.columns[key].partOf)
    .map((key) => ({ key, heading: headingOf(key, runtime.translators[viewer.locale]) }));
  return sendCsv(res, { name: `${kind.name}.csv`, locale, columns, rows: [] });
}

export const routes = KINDS.flatMap((kind) => [
  route(`GET /${kind.name}/import/template`, {
    summary: `A CSV file with the headings for importing ${kind.name}`,
    need: kind.need,
    query: templateQuery,
    gives: 'text/csv',
    handle: (request) => sendTemplate(kind, request),
  }),
  route(`POST /${kind.name}/import`, {
    summary: `Import ${kind.name} from a CSV or .xlsx file: every row that doesn't exist yet, or none`,
    need: kind.need,
    query: importQuery.extend(kind.options ?? {}),
    takes: IMPORT_TYPES,
    reply: outcome,
    handle: (request) => importInTurn(kind, request),
  }),
]);
