import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { describeError } from '../i18n/describeError';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Button } from './Button';
import { GradientFill } from './GradientFill';
import { MessageState } from './MessageState';

/** Replaces the whole app after a start-up or render error, so it uses no navigation or data. */
export function FailureScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <GradientFill gradient="backgroundGradient" />
      <ScrollView contentContainerStyle={styles.content}>
        <MessageState isLarge title={t('failure.title')} message={describeError(error)}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </MessageState>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SCREEN_MARGIN },
});
