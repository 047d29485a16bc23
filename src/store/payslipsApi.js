import { LIMITS } from '@cadran/common/limits.js';
import { allows } from '@cadran/common/permissions.js';
import { UNREACHABLE } from '../services/http.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { addEndpoints } from './api.js';
import { homeApi } from './homeApi.js';

const FILES_KEPT = 24;

const payslip = (id) => `/payslips/${id}`;

export const payslipsApi = addEndpoints(['payslips'], ({ read, list, write }) => ({
  payslips: list('/payslips'),
  payslip: read(payslip, { unsaved: true }),
  publishedPayslips: list('/payslips/published'),
  missingPayslips: list('/payslips/missing'),
  publishPayslip: write('post', '/payslips'),
  replacePayslip: write('patch', payslip),
  withdrawPayslip: write('delete', payslip),
}));

/** A list's first page is the one that the device saves. */
export const ALL_PAYSLIPS = { limit: LIMITS.pageMax };

/** Sends a payslip once its file is in, and leaves no copy of that file on the publisher's device. */
export const sendPayslip =
  (endpoint, input) =>
  async (dispatch, getState, { account }) => {
    const { uploader } = account.current;
    const upload = getState().uploads.find(({ id }) => id === input.attachmentId);
    const send = (attachmentId) =>
      dispatch(endpoint.initiate({ ...input, attachmentId }, { track: false })).unwrap();
    if (!upload) return send();

    async function sendOnceIn() {
      if (!getState().status.online) throw UNREACHABLE;
      return send(...(await uploader.whenSent([upload.id])));
    }

    // After a lost reply the file may be the member's already, and its publisher can't ask whether it is there.
    const ifDropped = (error) => (error.fields?.attachmentId ? sendOnceIn() : Promise.reject(error));
    const sent = await (upload.state === 'sent' ? send(upload.id).catch(ifDropped) : sendOnceIn());
    await uploader.forget(upload.id);
    return sent;
  };

const inTurn = oneAtATime();

/** Makes the device hold the latest of these payslips' PDFs, and no other. */
async function keepFiles(payslips, { server, client }, { account, platform: { viewer } }) {
  const isSignedIn = () => account.current?.client === client;
  const wanted = payslips.flatMap(({ fileId }) => fileId ?? []).slice(0, FILES_KEPT);
  const held = await viewer.kept.ids();
  for (const id of held) if (!wanted.includes(id)) await viewer.kept.remove(id);
  for (const id of wanted.filter((each) => !held.includes(each))) {
    if (!isSignedIn()) return;
    const file = await client.request({ url: `/attachments/${id}` });
    await viewer.kept.add(server + file.url, file);
    if (!isSignedIn()) await viewer.kept.remove(id);
  }
}

/** Saves the member's payslips as Home is refreshed, whether or not they open them before they lose the signal. */
export const keepPayslips = {
  matcher: homeApi.home.matchFulfilled,
  async effect({ payload: { me } }, { dispatch, getState, extra }) {
    const from = { server: getState().session.server, client: extra.account.current.client };
    const { data, isError } = allows(me.permissions, 'payslips.read')
      ? await dispatch(payslipsApi.payslips.initiate(ALL_PAYSLIPS, { subscribe: false }))
      : { data: { pages: [] } };
    if (!data || isError || !extra.platform.viewer) return;
    const payslips = data.pages.flatMap(({ items }) => items);
    // What can't be fetched now is tried again the next time.
    await inTurn(() => keepFiles(payslips, from, extra)).catch(() => null);
  },
};
