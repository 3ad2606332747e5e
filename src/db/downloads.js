import { insertRecords } from './insertRecords';

const COLUMNS = ['meditationId', 'localPath', 'bytes', 'state', 'errorCode', 'meditation'];

function toDownload(row) {
  return { ...row, meditation: JSON.parse(row.meditation) };
}

export function putDownload(executor, download) {
  return insertRecords(executor, 'downloads', COLUMNS, [download]);
}

export async function getDownload(executor, meditationId) {
  const row = await executor.getFirst('SELECT * FROM downloads WHERE meditationId = ?', [
    meditationId,
  ]);
  return row && toDownload(row);
}

export async function listDownloads(executor) {
  const rows = await executor.getAll("SELECT * FROM downloads ORDER BY meditation ->> 'title'");
  return rows.map(toDownload);
}

export function deleteDownload(executor, meditationId) {
  return executor.run('DELETE FROM downloads WHERE meditationId = ?', [meditationId]);
}
