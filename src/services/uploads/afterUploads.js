/** Makes a request once the server has the uploads that it names in `attachmentIds`, then lets them go. */
export async function afterUploads(uploader, request, config) {
  if (!config.data.attachmentIds) return request(config);
  const attachmentIds = await uploader.whenSent(config.data.attachmentIds);
  // An expense names its one upload again as `receiptId`. One that was cancelled, or sent by another tab, is left out.
  const receiptId = config.data.receiptId && attachmentIds[0];
  const saved = await request({ ...config, data: { ...config.data, attachmentIds, receiptId } });
  for (const id of attachmentIds) await uploader.forget(id);
  return saved;
}
