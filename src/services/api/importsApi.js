const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {Function} sendRequest
 * @param {{uploadPart: *}} file A file from the `filePicker` adapter.
 * @param {{mapping?: object, dateOrder?: string, sheetName?: string}} corrections
 * @returns {Promise<import('./schema').components['schemas']['ImportPreview']>}
 */
export function previewImport(sendRequest, file, { mapping, dateOrder, sheetName }) {
  const data = new FormData();
  if (mapping) data.append('mapping', JSON.stringify(mapping));
  if (dateOrder) data.append('dateOrder', dateOrder);
  if (sheetName) data.append('sheetName', sheetName);
  data.append('file', file.uploadPart);
  return sendRequest({
    method: 'post',
    url: '/imports/preview',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
