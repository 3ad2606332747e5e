const assert = require('node:assert/strict');
const { createFileAssertions } = require('./fileAssertions');
const { listLinkedPackages } = require('./prebuildProject');

const MAIN_SOURCES = 'android/app/src/main';
const MANIFEST = `${MAIN_SOURCES}/AndroidManifest.xml`;
const NOTIFEE_REPOSITORY = '../../node_modules/@notifee/react-native/android/libs';

function checkAndroidProject(projectDirectory) {
  const { assertContains, assertExists } = createFileAssertions(projectDirectory);

  assertContains('android/settings.gradle', "include ':wear'");
  assertExists('wear/build.gradle');
  assertContains(MANIFEST, '<receiver android:name=".widget.VerseSmall"');
  assertContains(MANIFEST, '<receiver android:name=".widget.VerseMedium"');

  assertContains(MANIFEST, '<data android:scheme="stillbrook"/>');
  assertContains(MANIFEST, 'android:foregroundServiceType="mediaPlayback"');
  assertContains(MANIFEST, 'android:allowBackup="false"');
  assertContains(MANIFEST, 'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  assertContains(MANIFEST, '"android.permission.RECORD_AUDIO" tools:node="remove"');
  assertContains(MANIFEST, '"android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove"');

  assertContains('android/gradle.properties', NOTIFEE_REPOSITORY);
  assertExists(`android/app/${NOTIFEE_REPOSITORY}`);
  assertExists(`${MAIN_SOURCES}/res/drawable/ic_notification.xml`);

  const linkedPackages = listLinkedPackages(projectDirectory, 'android');
  for (const packageName of ['react-native-android-widget', 'wear-data-layer']) {
    assert.ok(linkedPackages.includes(packageName), `${packageName} must be linked on Android`);
  }
  assert.ok(
    !linkedPackages.includes('react-native-watch-connectivity'),
    'react-native-watch-connectivity must not be linked on Android',
  );
  return 'The Android project is configured as expected';
}

module.exports = { checkAndroidProject };
