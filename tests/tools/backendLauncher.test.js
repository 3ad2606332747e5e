const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { SERVER_DIRECTORY, getServerEnvironment } = require('../../scripts/serverEnvironment');
const { ROOT_DIRECTORY } = require('../../scripts/rootDirectory');

const LAUNCHER_PATH = path.join(ROOT_DIRECTORY, 'dev', 'launcher', 'backend.js');
const TIMEOUT_MS = 120_000;

jest.setTimeout(TIMEOUT_MS);

function createDatabaseUrl(overrides = {}) {
  const url = new URL(getServerEnvironment().DATABASE_URL);
  return Object.assign(url, { pathname: '/stillbrook_launcher_test' }, overrides).href;
}

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

describe('a launch that cannot start', () => {
  function runLauncher(databaseUrl) {
    return spawnSync(process.execPath, [LAUNCHER_PATH, '--reset'], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
      encoding: 'utf8',
      timeout: TIMEOUT_MS,
    });
  }

  test('says how to start PostgreSQL when it is down', async () => {
    const result = runLauncher(createDatabaseUrl({ host: `127.0.0.1:${await findFreePort()}` }));

    expect(result.status).toBe(1);
    expect(result.stderr).toContain('PostgreSQL is not reachable. Start it');
  });

  test('says how to create a missing role', () => {
    const result = runLauncher(createDatabaseUrl({ username: 'missing_role' }));

    expect(result.status).toBe(1);
    expect(result.stderr).toContain('CREATE ROLE missing_role LOGIN CREATEDB');
  });

  test('refuses to reset the default dev database', () => {
    const result = runLauncher('');

    expect(result.status).toBe(2);
    expect(result.stderr).toContain('DATABASE_URL must name it');
  });
});

describe('a running backend', () => {
  let launcher;
  let exit;
  let apiUrl;
  let outputDirectory;
  let output = '';

  async function waitForOutput(text) {
    while (!output.includes(text)) {
      if (launcher.exitCode !== null) throw new Error(`The launcher exited:\n${output}`);
      await sleep(50);
    }
  }

  beforeAll(async () => {
    const apiPort = await findFreePort();
    apiUrl = `http://127.0.0.1:${apiPort}`;
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillbrook-launcher-'));
    launcher = spawn(process.execPath, [LAUNCHER_PATH, '--reset'], {
      env: {
        ...process.env,
        DATABASE_URL: createDatabaseUrl(),
        API_PORT: apiPort,
        LIVE_UPDATES_PORT: await findFreePort(),
        CATALOG_SOURCE_DIRECTORY: path.join(SERVER_DIRECTORY, 'tests', 'sample_catalog'),
        CATALOG_OUTPUT_DIRECTORY: outputDirectory,
        SMTP_HOST: '',
      },
    });
    exit = once(launcher, 'exit');
    for (const stream of [launcher.stdout, launcher.stderr]) {
      stream.on('data', (chunk) => (output += chunk));
    }
    await waitForOutput(`Running on ${apiUrl}`);
  });

  afterAll(async () => {
    launcher.kill('SIGINT');
    await exit;
    fs.rmSync(outputDirectory, { recursive: true });
  });

  function postJson(route, body) {
    return fetch(`${apiUrl}${route}`, { method: 'POST', body: JSON.stringify(body) });
  }

  test('prints a sign-in code that works', async () => {
    await postJson('/auth/code', { email: 'ruth@example.com' });
    await waitForOutput('Enter it in the app');
    const [, code] = /code is (\d{6})/.exec(output);

    const response = await postJson('/auth/verify', { email: 'ruth@example.com', code });

    expect(response.status).toBe(200);
  });

  test('lets the browser preview read an unchanged catalog', async () => {
    const { updatedAt } = await (await fetch(`${apiUrl}/catalog`)).json();
    const origin = 'http://localhost:8081';

    const response = await fetch(`${apiUrl}/catalog?since=${updatedAt}`, { headers: { origin } });

    expect(response.status).toBe(204);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(origin);
  });

  test.each(['Retry-After', 'Content-Range'])('exposes %s to the browser preview', async (name) => {
    const response = await fetch(`${apiUrl}/health`);

    expect(response.headers.get('Access-Control-Expose-Headers')).toContain(name);
  });
});
