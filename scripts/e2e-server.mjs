// Playwright starts this script: the API and the worker, on a database of their own.
// The database starts empty, or with the development seed if SEED_DATABASE is set.
import { fileURLToPath } from 'node:url';

import { defineServerProcess, runManagementCommand, runProcesses } from './processes.mjs';

const { API_PORT, TEST_NAMESPACE = 'default' } = process.env;
const environmentName = `shelfhop_e2e_${TEST_NAMESPACE}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432');
databaseUrl.pathname = `/${environmentName}`;

Object.assign(process.env, {
  DATABASE_URL: databaseUrl.href,
  PUBLIC_URL: `http://127.0.0.1:${API_PORT}`,
  // The process id keeps an earlier run's queued tasks and rate limit counters out of this run.
  REDIS_KEY_PREFIX: `${environmentName}_${process.pid}`,
  MEDIA_ROOT: fileURLToPath(new URL(`../apps/server/var/${environmentName}`, import.meta.url)),
  LOG_LEVEL: 'WARNING',
});

runManagementCommand('prepare_database', '--reset');
if (process.env.SEED_DATABASE) {
  runManagementCommand('seed');
}

await runProcesses([
  defineServerProcess(
    'api',
    `uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
  ),
  defineServerProcess('worker', 'celery --quiet --app config worker --pool solo'),
]);
