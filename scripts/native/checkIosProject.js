const assert = require('node:assert/strict');
const { createFileAssertions } = require('./fileAssertions');
const { listLinkedPackages } = require('./prebuildProject');

const XCODE_PROJECT = 'ios/Stillbrook.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Stillbrook/Info.plist';
const APP_GROUP = 'group.app.stillbrook';
const REQUIRED_PACKAGES = [
  '@bacons/apple-targets',
  'backup-exclusion',
  'react-native-watch-connectivity',
];

function checkIosProject(projectDirectory) {
  const { assertContains, assertExists, assertOmits } = createFileAssertions(projectDirectory);

  assertContains(XCODE_PROJECT, 'StillbrookWidget.appex in Embed Foundation Extensions');
  assertContains(XCODE_PROJECT, 'StillbrookWatch.app in Embed Watch Content');
  assertContains(XCODE_PROJECT, 'WKCompanionAppBundleIdentifier = app.stillbrook;');
  assertContains('targets/watch/Info.plist', '<array><string>mindfulness</string></array>');
  assertExists('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json');

  assertContains('ios/Stillbrook/Stillbrook.entitlements', APP_GROUP);
  assertContains('ios/.targets/StillbrookWidget/generated.entitlements', APP_GROUP);
  assertContains('targets/widget/VerseProvider.swift', `"${APP_GROUP}"`);

  assertContains(INFO_PLIST, '<key>CFBundleURLSchemes</key><array><string>stillbrook</string>');
  assertContains(INFO_PLIST, '<key>UIBackgroundModes</key><array><string>audio</string>');
  assertContains(INFO_PLIST, 'NSFaceIDUsageDescription');
  assertOmits(INFO_PLIST, 'NSMicrophoneUsageDescription');

  const linkedPackages = listLinkedPackages(projectDirectory, 'ios');
  for (const packageName of REQUIRED_PACKAGES) {
    assert.ok(linkedPackages.includes(packageName), `${packageName} must be linked on iOS`);
  }
  return 'The iOS project is configured as expected';
}

module.exports = { checkIosProject };
