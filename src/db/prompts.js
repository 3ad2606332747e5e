import { insertRecords } from './insertRecords';

export async function replacePrompts(executor, prompts) {
  await executor.run('DELETE FROM prompts');
  await insertRecords(executor, 'prompts', ['id', 'category', 'text'], prompts);
}

export function listPrompts(executor) {
  return executor.getAll('SELECT * FROM prompts ORDER BY id');
}

export function getPrompt(executor, id) {
  return executor.getFirst('SELECT * FROM prompts WHERE id = ?', [id]);
}
