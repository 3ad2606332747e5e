import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/useSignIn';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { ScreenIntro } from '../ScreenIntro';
import { TextField } from '../TextField';
import { PrivacyNote } from './PrivacyNote';

export function EmailForm({ email, isExpired, onChangeEmail, onSent, onSignOut }) {
  const { t } = useTranslation();
  const request = useRequestCode(onSent);
  const submitEmail = () => request.run(email);

  function updateEmail(text) {
    onChangeEmail(text);
    request.clearError();
  }

  return (
    <Screen
      avoidsKeyboard
      header={<NavigationHeader />}
      footer={
        <Button
          label={t('account.signIn.sendCode')}
          isBusy={request.isPending}
          onPress={submitEmail}
        />
      }
    >
      <ScreenIntro title={t('account.signIn.title')} message={t('account.signIn.message')} />
      <TextField
        label={t('account.signIn.email')}
        value={email}
        errorMessage={request.error && describeError(request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={updateEmail}
        onSubmitEditing={submitEmail}
      />
      {isExpired && (
        <Banner
          message={t('errors.unauthorized')}
          actionLabel={t('account.signOut')}
          onAction={onSignOut}
        />
      )}
      <PrivacyNote />
    </Screen>
  );
}
