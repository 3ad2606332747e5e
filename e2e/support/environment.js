const fs = require('node:fs');
const path = require('node:path');

const { getServerEnvironment } = require('../../scripts/serverEnvironment');
const { ROOT_DIRECTORY } = require('../../scripts/rootDirectory');

/** A run uses four ports from this one, and a database and a directory named after it. */
const FIRST_PORT = Number(process.env.E2E_PORT ?? 8100);

const PORTS = {
  preview: FIRST_PORT,
  api: FIRST_PORT + 1,
  live: FIRST_PORT + 2,
  smtp: FIRST_PORT + 3,
};
const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', `e2e-${FIRST_PORT}`);
const MAIL_DIRECTORY = path.join(WORK_DIRECTORY, 'mail');

const databaseUrl = new URL(getServerEnvironment().DATABASE_URL);
databaseUrl.pathname = `/stillbrook_e2e_${FIRST_PORT}`;

const backendEnvironment = {
  DATABASE_URL: databaseUrl.href,
  API_PORT: String(PORTS.api),
  LIVE_UPDATES_PORT: String(PORTS.live),
  CATALOG_OUTPUT_DIRECTORY: path.join(WORK_DIRECTORY, 'catalog'),
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(PORTS.smtp),
  SMTP_SECURITY: 'none',
};

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome on `PATH`. */
function findChromium() {
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

module.exports = {
  backendEnvironment,
  findChromium,
  MAIL_DIRECTORY,
  PORTS,
  previewUrl: `http://127.0.0.1:${PORTS.preview}`,
  serverUrls: {
    apiUrl: `http://127.0.0.1:${PORTS.api}`,
    liveUpdatesUrl: `ws://127.0.0.1:${PORTS.live}/live`,
  },
  WORK_DIRECTORY,
};
