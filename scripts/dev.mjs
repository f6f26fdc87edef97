import { mkdirSync } from 'node:fs';

import {
  defineMetroProcess,
  defineServerProcess,
  runManagementCommand,
  runProcesses,
} from './processes.mjs';

const {
  API_HOST = '127.0.0.1',
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
} = process.env;

process.env.PUBLIC_URL ??= `http://127.0.0.1:${API_PORT}`;

runManagementCommand('prepare_database');
runManagementCommand('seed');
mkdirSync(new URL('../apps/server/var', import.meta.url), { recursive: true });

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}  (the first load builds the bundle)
  API      http://${API_HOST}:${API_PORT}/api/v1
  Admin    http://${API_HOST}:${API_PORT}/admin/
  Metro    http://${API_HOST}:${METRO_PORT}  (for npm run ios and npm run android)
`);

await runProcesses([
  defineServerProcess(
    'api',
    `uvicorn config.asgi:application --host ${API_HOST} --port ${API_PORT} --no-access-log ` +
      '--reload --reload-dir config --reload-dir shelfhop --reload-dir dev',
  ),
  defineServerProcess('worker', 'celery --quiet --app config worker --pool solo'),
  defineServerProcess('beat', 'celery --quiet --app config beat --schedule var/beat-schedule'),
  defineMetroProcess('metro', `--host ${API_HOST} --port ${METRO_PORT}`),
  defineMetroProcess(
    'preview',
    `--config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  ),
]);
