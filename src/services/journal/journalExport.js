import { listEntries } from '../../db/journalEntries';
import { AppError } from '../../domain/AppError';
import { toLocalDate } from '../../domain/localDate';
import { i18n } from '../../i18n';
import { formatFullDateTime } from '../../i18n/format';

const PAGE_SIZE = 500;
const ENTRY_SEPARATOR = `\n\n${'-'.repeat(40)}\n\n`;

function formatEntry({ createdAt, promptText, tags, body }) {
  const headerLines = [
    formatFullDateTime(new Date(createdAt)),
    promptText && `${i18n.t('journal.export.prompt')}: ${promptText}`,
    tags.length > 0 && `${i18n.t('journal.export.tags')}: ${tags.join(', ')}`,
  ];
  return `${headerLines.filter(Boolean).join('\n')}\n\n${body}`;
}

export function createJournalExport({ database, device, journalLock }) {
  async function formatAllEntries() {
    const sections = [];
    let page = [];
    do {
      page = await listEntries(database, { after: page.at(-1), limit: PAGE_SIZE });
      sections.push(...page.map(formatEntry));
    } while (page.length === PAGE_SIZE);
    return sections.reverse();
  }

  return {
    /** Passes a text file of all entries, oldest first, to the system share sheet. */
    async exportJournal() {
      await journalLock.requireAccess();
      const sections = await formatAllEntries();
      if (sections.length === 0) throw new AppError('journal_empty', 'The entry count is 0.');

      const title = i18n.t('journal.export.title');
      const fileName = `stillbrook-journal-${toLocalDate(new Date())}.txt`;
      const text = `${[title, ...sections].join(ENTRY_SEPARATOR)}\n`;
      await device.sharing.shareText({ fileName, text, title });
    },
  };
}
