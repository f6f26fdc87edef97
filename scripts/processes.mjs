import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import concurrently from 'concurrently';

const SERVER_DIRECTORY = fileURLToPath(new URL('../apps/server', import.meta.url));
const MOBILE_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));

process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';

/** Runs `manage.py`, and exits with its status if it fails. */
export function runManagementCommand(...commandArguments) {
  const { status, error } = spawnSync(
    'poetry',
    ['run', 'python', 'manage.py', ...commandArguments],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
  );
  if (error) {
    console.error(`Cannot run Poetry: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function defineServerProcess(name, command) {
  return { name, command: `poetry run ${command}`, cwd: SERVER_DIRECTORY };
}

export function defineMetroProcess(name, options) {
  return { name, command: `metro serve ${options}`, cwd: MOBILE_DIRECTORY };
}

/** Runs until Ctrl-C or until one process ends, and then stops the others. */
export async function runProcesses(processes) {
  const { result } = concurrently(processes, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
}
