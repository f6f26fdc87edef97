// Builds the release bundle of each platform, compiles it with Hermes, and checks its content and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'var/bundles');

const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform],
);

const MAX_JAVASCRIPT_BYTES = 5_000_000;
const CITY_LIST_PATH = 'assets/cities/cities.json';
const FORBIDDEN_SOURCE = /apps\/mobile\/(dev|tests)\/|node_modules\/(react-native-web|react-dom)\//;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ],
    { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

/** Maps each source path to its size in the minified bundle, where a module is one line. */
function measureModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const moduleLines = readFileSync(bundlePath, 'utf8')
    .split('\n')
    .filter((line) => line.startsWith('__d('));
  // The source map also lists the prelude and the polyfills, which precede the modules.
  return new Map(
    sources
      .slice(-moduleLines.length)
      .map((source, index) => [
        source.replaceAll('\\', '/'),
        Buffer.byteLength(moduleLines[index]),
      ]),
  );
}

/** Prints the bundle's sizes and returns its violations. */
function checkBundle(platform, bundlePath) {
  const moduleSizes = measureModules(bundlePath);
  const sources = [...moduleSizes.keys()];
  const cityListBytes =
    moduleSizes.get(sources.find((source) => source.endsWith(CITY_LIST_PATH))) ?? 0;
  const javascriptBytes = statSync(bundlePath).size - cityListBytes;
  console.log(
    `${platform}: JavaScript ${formatMegabytes(javascriptBytes)}, city list ${formatMegabytes(cityListBytes)}, ` +
      `Hermes bytecode ${formatMegabytes(statSync(`${bundlePath}.hbc`).size)}`,
  );

  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `The ${platform} bundle must not contain ${source}`);
  if (javascriptBytes > MAX_JAVASCRIPT_BYTES) {
    violations.push(
      `The ${platform} bundle must be at most ${MAX_JAVASCRIPT_BYTES} bytes without the city list, got ${javascriptBytes}`,
    );
  }
  return violations;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  for (const violation of checkBundle(platform, bundlePath)) {
    console.error(violation);
    process.exitCode = 1;
  }
}
