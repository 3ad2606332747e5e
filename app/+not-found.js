import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../src/components/Button';
import { MessageState } from '../src/components/MessageState';
import { Screen } from '../src/components/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      footer={<Button label={t('common.backToToday')} onPress={() => router.dismissTo('/')} />}
    >
      <MessageState isLarge title={t('notFound.title')} message={t('notFound.message')} />
    </Screen>
  );
}
