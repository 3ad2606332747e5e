import { useTranslation } from 'react-i18next';

import { Button } from '../src/components/Button';
import { CardList } from '../src/components/CardList';
import { GroupedItem } from '../src/components/GroupedItem';
import { MessageState } from '../src/components/MessageState';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { SessionLogCard } from '../src/components/progress/SessionLogCard';
import { Screen } from '../src/components/Screen';
import { parseLocalDate } from '../src/domain/localDate';
import { openFromRoot } from '../src/hooks/useCloseScreen';
import { useToday } from '../src/hooks/useLifecycle';
import { useSessionHistory } from '../src/hooks/useProgress';
import { formatRelativeDay } from '../src/i18n/format';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const query = useSessionHistory();
  const formatDay = (log) => log && formatRelativeDay(parseLocalDate(log.localDate), today);

  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('progress.history.title')} />}>
      <CardList
        query={query}
        emptyState={
          <MessageState theme="anxiety" title={t('progress.history.empty')}>
            <Button
              label={t('progress.history.action')}
              variant="secondary"
              onPress={() => openFromRoot('/breathe')}
            />
          </MessageState>
        }
        renderItem={(log, index) => (
          <GroupedItem title={formatDay(log)} previousTitle={formatDay(query.data[index - 1])}>
            <SessionLogCard log={log} />
          </GroupedItem>
        )}
      />
    </Screen>
  );
}
