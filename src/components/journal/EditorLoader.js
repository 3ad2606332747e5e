import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useEditorContent } from '../../hooks/useJournalEditor';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import { NavigationHeader } from '../NavigationHeader';
import { QueryContent } from '../QueryContent';
import { Screen } from '../Screen';
import { Editor } from './Editor';

/** Opens the editor on the entry `id`, or on a new entry with `promptId`. */
export function EditorLoader({ id, promptId }) {
  const { t } = useTranslation();
  const query = useEditorContent({ id, promptId });
  if (query.data) return <Editor key={query.data.draft.id} content={query.data} />;
  return (
    <Screen header={<NavigationHeader />}>
      <QueryContent query={query} skeleton={null}>
        {() => (
          <MessageState title={t('journal.missing.title')} message={t('journal.missing.message')}>
            <Button
              label={t('journal.deleted.title')}
              variant="secondary"
              onPress={() => router.replace('/journal/deleted')}
            />
          </MessageState>
        )}
      </QueryContent>
    </Screen>
  );
}
