import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openFromRoot } from '../../hooks/useCloseScreen';
import { Button } from '../Button';

/** The choices at the closing question, and after each answer to it. */
export function ClosingActions({ visit }) {
  const { t } = useTranslation();
  const renderTodayButton = (variant) => (
    <Button label={t('common.backToToday')} variant={variant} onPress={() => openFromRoot('/')} />
  );

  if (visit.stage === 'question') {
    return (
      <>
        <Button label={t('anxious.yes')} onPress={() => visit.answerQuestion(true)} />
        <Button
          label={t('anxious.notYet.answer')}
          variant="secondary"
          onPress={() => visit.answerQuestion(false)}
        />
      </>
    );
  }

  if (visit.stage === 'steadier') {
    return (
      <>
        {renderTodayButton('primary')}
        <Button
          label={t('anxious.steadier.write')}
          icon="create-outline"
          variant="secondary"
          onPress={() => router.replace('/journal/new')}
        />
      </>
    );
  }

  return (
    <>
      <Button label={t('anxious.notYet.repeat')} icon="refresh" onPress={visit.restartSteps} />
      <Button
        label={t('anxious.getHelp')}
        icon="call-outline"
        variant="secondary"
        onPress={() => router.navigate('/help')}
      />
      {renderTodayButton('text')}
    </>
  );
}
