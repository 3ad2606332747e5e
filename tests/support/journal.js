import { advanceTime } from './clock';
import { createFakeBackupServer, SIGN_IN_CODE } from './fakeBackupServer';
import { createPhone, startServices } from './phone';

export const EMAIL = 'ruth@example.com';

const WHOLE_LIST = { limit: 1000 };

export function createDraft({ device }, body, fields) {
  const emptyFields = { promptId: null, promptText: null, tags: [], baseBody: null };
  return { id: device.createId(), body, ...emptyFields, ...fields };
}

/** Saves a new entry, and resolves to its id. */
export async function addEntry(services, body, fields) {
  const draft = createDraft(services, body, fields);
  await services.journal.saveEntry(draft);
  return draft.id;
}

export async function editEntry({ journal, journalDrafts }, id, changes) {
  const { draft } = await journalDrafts.openEntry(id);
  await journal.saveEntry({ ...draft, ...changes });
}

export const listEntries = ({ journal }, filter = {}) => journal.listEntries(filter, WHOLE_LIST);

export const listDeletedEntries = ({ journal }) => journal.listDeletedEntries(WHOLE_LIST);

export const getSortedBodies = (entries) => entries.map(({ body }) => body).sort();

export const listBodies = async (services, filter) =>
  getSortedBodies(await listEntries(services, filter));

export async function signIn({ account }, email = EMAIL) {
  await account.signIn(email, SIGN_IN_CODE);
  await advanceTime();
}

export const startPhone = (server = createFakeBackupServer()) =>
  startServices(createPhone({ server }));

export async function startSignedInPhone(server) {
  const services = await startPhone(server);
  await signIn(services);
  return services;
}

/** Stops SQLite from growing, so that a long text fails with SQLITE_FULL. */
export async function fillDisk({ connection }) {
  const { page_count: pageCount } = await connection.getFirstAsync('PRAGMA page_count', []);
  await connection.execAsync(`PRAGMA max_page_count = ${pageCount}`);
}

export const freeDisk = ({ connection }) => connection.execAsync('PRAGMA max_page_count = 1000000');
