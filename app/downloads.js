import { useTranslation } from 'react-i18next';

import { Button } from '../src/components/Button';
import { CardList } from '../src/components/CardList';
import { DownloadCard } from '../src/components/downloads/DownloadCard';
import { MessageState } from '../src/components/MessageState';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { Screen } from '../src/components/Screen';
import { SectionLabel } from '../src/components/Section';
import { openFromRoot } from '../src/hooks/useCloseScreen';
import { useDownloadedBytes, useDownloads } from '../src/hooks/useDownloads';
import { formatMegabytes } from '../src/i18n/format';

export default function DownloadsScreen() {
  const { t } = useTranslation();
  const query = useDownloads();
  const size = formatMegabytes(useDownloadedBytes());
  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('library.downloads.title')} />}>
      <CardList
        query={query}
        getKey={(download) => download.meditationId}
        header={
          query.data?.length > 0 ? (
            <SectionLabel>{t('library.downloads.total', { size })}</SectionLabel>
          ) : null
        }
        emptyState={
          <MessageState
            theme="sleep"
            title={t('library.downloads.empty.title')}
            message={t('library.downloads.empty.message')}
          >
            <Button
              label={t('library.browse')}
              variant="secondary"
              onPress={() => openFromRoot('/library')}
            />
          </MessageState>
        }
        renderItem={(download) => <DownloadCard download={download} />}
      />
    </Screen>
  );
}
