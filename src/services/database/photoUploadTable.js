/**
 * @typedef {object} PhotoUpload
 * @property {string} evidenceId
 * @property {string} fileName Relative to the photo directory, whose path can change.
 * @property {import('../sync/describeChanges').ChangeDescription} description
 * @property {'blocked'|'queued'|'rejected'|'uploaded'} status `blocked` until the server
 *   acknowledges the mutation that creates the evidence.
 * @property {string|null} errorCode Why the last attempt failed. A `queued` upload is retried.
 */

/** @returns {Promise<Map<string, PhotoUpload>>} By evidence id, oldest first. */
export async function readPhotoUploads(database) {
  const rows = await database.getAllAsync('select * from photo_uploads order by position');
  return new Map(
    rows.map((row) => [
      row.evidence_id,
      {
        evidenceId: row.evidence_id,
        fileName: row.file_name,
        description: JSON.parse(row.description_json),
        status: row.status,
        errorCode: row.error_code,
      },
    ]),
  );
}

export async function upsertPhotoUploads(database, uploads) {
  for (const { evidenceId, fileName, description, status, errorCode } of uploads) {
    await database.runAsync(
      `insert into photo_uploads (evidence_id, file_name, description_json, status, error_code)
       values (?, ?, ?, ?, ?)
       on conflict (evidence_id) do update set status = excluded.status, error_code = excluded.error_code`,
      [evidenceId, fileName, JSON.stringify(description), status, errorCode],
    );
  }
}

export async function deletePhotoUploads(database, uploads) {
  for (const { evidenceId } of uploads) {
    await database.runAsync('delete from photo_uploads where evidence_id = ?', [evidenceId]);
  }
}
