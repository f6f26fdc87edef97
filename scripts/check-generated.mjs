// Fails when `npm run generate` changes a file, which means that a committed one was stale.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORIES = ['apps/mobile/src/api/generated', 'apps/mobile/assets/cities'];

function readGeneratedFiles() {
  const filePaths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name)),
  );
  return new Map(
    ['apps/server/openapi.yaml', ...filePaths].map((file) => [file, readFileSync(file, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate', { stdio: 'inherit' });
const staleFiles = [...readGeneratedFiles()]
  .filter(([file, content]) => previousFiles.get(file) !== content)
  .map(([file]) => file);

if (staleFiles.length > 0) {
  console.error(`These files were stale and are now regenerated:\n${staleFiles.join('\n')}`);
  process.exit(1);
}
