import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CODE_LENGTH, normalizeCode } from '../../domain/signIn';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { showToast } from '../../hooks/useToast';
import { describeError } from '../../i18n/describeError';
import { formatClock } from '../../i18n/format';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { ScreenIntro } from '../ScreenIntro';
import { TextField } from '../TextField';

/** `request` is the result of `useRequestCode`. */
export function CodeForm({ request, onResent, onBack }) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const [code, setCode] = useState('');
  const { verify, resendInSec } = useVerifyCode(request);
  const resend = useRequestCode((nextRequest) => {
    setCode('');
    onResent(nextRequest);
    showToast(t('account.code.resent'));
  });
  // Android Back and the iOS swipe return to the email step, as the header's button does.
  usePreventRemove(true, onBack);
  const error = resend.error ?? verify.error;

  function updateCode(text) {
    const nextCode = normalizeCode(text);
    if (nextCode === code) return;
    setCode(nextCode);
    resend.clearError();
    verify.clearError();
    if (nextCode.length === CODE_LENGTH) verify.run(nextCode);
  }

  function resendCode() {
    verify.clearError();
    resend.run(request.email);
  }

  return (
    <Screen
      avoidsKeyboard
      header={<NavigationHeader onClose={onBack} />}
      footer={
        <Button
          label={t('account.code.submit')}
          isBusy={verify.isPending}
          onPress={() => verify.run(code)}
        />
      }
    >
      {/* With large text, the introduction would push the error off the screen. */}
      <ScreenIntro
        title={t('account.code.title')}
        message={!(isCompact && error) && t('account.code.message', { email: request.email })}
      />
      <TextField
        autoFocus
        variant="figure"
        label={t('account.code.field')}
        value={code}
        errorMessage={error && describeError(error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={updateCode}
        style={styles.code}
      />
      <Button
        label={
          resendInSec > 0
            ? t('account.code.resendIn', { time: formatClock(resendInSec) })
            : t('account.code.resend')
        }
        variant={resendInSec > 0 ? 'mutedText' : 'text'}
        disabled={resendInSec > 0}
        isBusy={resend.isPending}
        style={styles.resend}
        onPress={resendCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The countdown is information, so the disabled button is not dimmed.
  resend: { opacity: 1 },
  code: { minHeight: 64, textAlign: 'center', letterSpacing: 12 },
});
