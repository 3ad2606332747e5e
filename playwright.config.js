const { defineConfig } = require('@playwright/test');

const {
  backendEnvironment,
  findChromium,
  previewUrl,
  PORTS,
  serverUrls,
  WORK_DIRECTORY,
} = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `${WORK_DIRECTORY}/results`,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--mute-audio'],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js' },
    { name: 'benchmarks', testDir: 'benchmarks/app', timeout: 900_000 },
  ],
  webServer: [
    {
      command: 'node e2e/support/mailServer.js',
      port: PORTS.smtp,
    },
    {
      command: 'node dev/launcher/backend.js --reset',
      url: `${serverUrls.apiUrl}/health`,
      env: backendEnvironment,
      stderr: 'ignore',
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      command: `npx expo export --platform web --output-dir dist/${PORTS.preview} && npx sirv dist/${PORTS.preview} --single --quiet --host 127.0.0.1 --port ${PORTS.preview}`,
      cwd: 'dev',
      url: previewUrl,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: 600_000,
    },
  ],
});
