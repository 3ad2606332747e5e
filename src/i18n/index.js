import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import anxious from './en/anxious.json';
import breathing from './en/breathing.json';
import common from './en/common.json';
import devotional from './en/devotional.json';
import errors from './en/errors.json';
import journal from './en/journal.json';
import library from './en/library.json';
import onboarding from './en/onboarding.json';
import player from './en/player.json';
import progress from './en/progress.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import today from './en/today.json';
import widgets from './en/widgets.json';

const english = {
  ...common,
  account,
  anxious,
  breathing,
  devotional,
  errors,
  journal,
  library,
  onboarding,
  player,
  progress,
  reminders,
  settings,
  today,
  widgets,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders text as text, so HTML escapes would show.
  interpolation: { escapeValue: false },
});
