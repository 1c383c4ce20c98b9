/** Starts the API, a Celery worker with beat and an SMTP sink, on a migrated database with demo data. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
/** The exit status with which `server.prepare` reports an unreachable PostgreSQL or Redis. */
const MISSING_PREREQUISITE_STATUS = 3;
const PACKAGE_CHECK = `
import importlib.util, sys
sys.exit(not all(map(importlib.util.find_spec, ["apiflask", "aiosmtpd", "celery", "gunicorn"])))
`;

const apiHost = process.env.API_HOST ?? '127.0.0.1';
const apiPort = process.env.API_PORT ?? '5100';
const smtpPort = process.env.SMTP_PORT ?? '5125';
const mailboxPort = String(Number(smtpPort) + 1);

const environment: NodeJS.ProcessEnv = {
  SECRET_KEY: 'development-secret-key-that-protects-nothing',
  DATABASE_URL: 'postgresql://localhost:5432/pitchoun_dev',
  REDIS_URL: 'redis://localhost:6379/1',
  PUBLIC_URL: `http://localhost:${apiPort}`,
  MAIL_SENDER: 'Pitchoun <pitchoun@example.org>',
  RATE_LIMITS_ENABLED: 'false',
  TRUSTED_PROXY_COUNT: '0',
  ...process.env,
  MAIL_SERVER: '127.0.0.1',
  MAIL_PORT: smtpPort,
  MAIL_USE_TLS: 'false',
  MAILBOX_PORT: mailboxPort,
  PYTHONPATH: [BACKEND_DIRECTORY, path.join(ROOT_DIRECTORY, 'dev')].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

const SERVICE_COMMANDS = [
  'server.smtp_sink',
  `gunicorn server.wsgi:app --bind ${apiHost}:${apiPort} --graceful-timeout 1 --log-level warning`,
  'celery --quiet --app pitchoun.worker worker --pool solo --beat --scheduler celery.beat.Scheduler',
];

const children = new Set<ChildProcess>();
let isStopping = false;

async function runPython(pythonArguments: string[]): Promise<number | null> {
  const child = spawn(PYTHON_PATH, pythonArguments, {
    cwd: BACKEND_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  children.add(child);
  await once(child, 'exit');
  children.delete(child);
  return child.exitCode;
}

function stopChildren(): void {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

async function runService(command: string): Promise<void> {
  const exitCode = await runPython(['-m', ...command.split(' ')]);
  if (!isStopping) {
    console.error(`"${command}" exited with status ${exitCode}; stopping the server.`);
    process.exitCode = 1;
    stopChildren();
  }
}

async function startServer(): Promise<void> {
  if (!existsSync(PYTHON_PATH) || (await runPython(['-c', PACKAGE_CHECK])) !== 0) {
    console.log(
      'Server not started. Run `python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.txt`; the measurer works without it.',
    );
    return;
  }
  const prepareExitCode = await runPython(['-m', 'server.prepare']);
  if (isStopping || prepareExitCode === MISSING_PREREQUISITE_STATUS) {
    return;
  }
  if (prepareExitCode !== 0) {
    process.exitCode = 1;
    return;
  }
  console.log(`API: ${environment.PUBLIC_URL}  Emails: http://localhost:${mailboxPort}/messages`);
  await Promise.all(SERVICE_COMMANDS.map(runService));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}
void startServer();
