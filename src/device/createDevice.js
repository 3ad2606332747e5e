import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { appState } from './appState';
import { audio } from './audio';
import { audioFiles } from './audioFiles';
import { authentication } from './authentication';
import { display } from './display';
import { haptics } from './haptics';
import { network } from './network';
import { notifications } from './notifications';
import { push } from './push';
import { reportError } from './reportError';
import { secureStorage } from './secureStorage';
import { createServerConnection } from './server';
import { sharing } from './sharing';
import { openDatabase } from './sqlite';
import { timePicker } from './timePicker';

// Each of these adapters needs a native module that the other platform lacks.
const { watch } = Platform.OS === 'ios' ? require('./appleWatch') : require('./wearWatch');
const { widgets } = Platform.OS === 'ios' ? require('./iosWidgets') : require('./androidWidgets');

/** The phone's adapters, as `createServices` takes them. */
export function createDevice(serverUrls) {
  return {
    ...createServerConnection(serverUrls),
    createId: randomUUID,
    openDatabase,
    reportError,
    appState,
    audio,
    audioFiles,
    authentication,
    display,
    haptics,
    network,
    notifications,
    push,
    secureStorage,
    sharing,
    timePicker,
    watch,
    widgets,
  };
}
