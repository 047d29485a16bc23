/** Makes a request once the server has the uploads that it names in `attachmentIds`, then lets them go. */
export async function afterUploads(uploader, request, config) {
  if (!config.data.attachmentIds) return request(config);
  const attachmentIds = await uploader.whenSent(config.data.attachmentIds);
  const saved = await request({ ...config, data: { ...config.data, attachmentIds } });
  for (const id of attachmentIds) await uploader.forget(id);
  return saved;
}
