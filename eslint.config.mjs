import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';

const COLOR_LITERAL = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOR_MESSAGE = 'Use a color token from theme/.';
const colorLiterals = [
  { selector: `Literal[value=${COLOR_LITERAL}]`, message: COLOR_MESSAGE },
  { selector: `TemplateElement[value.raw=${COLOR_LITERAL}]`, message: COLOR_MESSAGE },
];

const webBranch = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'The app has no web branch. Pass a stand-in through DeviceServices.',
};

const barrelImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB to the bundle.',
  },
  { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>.' },
];

const developmentImports = {
  regex: '^(@dev/|@tests/|(\\.\\./)+(dev|tests)/|react-dom|react-native-web)',
  message: 'The release must work without dev/, tests/ and the web packages.',
};

const nativeOnlyImports = {
  group: [
    '@d11/react-native-fast-image',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-vision-camera*',
    '**/device/native/*',
  ],
  message: 'Only device/native/ imports native-only libraries. Use useDeviceServices().',
};

const apiImports = {
  group: ['@/api/*', '@/features/*', '@/screens/*'],
  message: 'The design system knows nothing of the API or of features.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: barrelImports, patterns }] };
}

export default defineConfig(
  globalIgnores([
    'apps/server',
    'apps/mobile/{android,ios,assets}',
    `${SOURCE}/api/generated`,
    '**/var',
  ]),
  js.configs.recommended,
  {
    rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage'],
        // React Native does not define these.
        ...['crypto', 'structuredClone'],
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not have it.' }),
        ),
      ],
      'no-restricted-syntax': ['error', webBranch, ...colorLiterals],
      ...restrictImports(developmentImports, nativeOnlyImports),
    },
  },
  { files: [`${SOURCE}/theme/**`], rules: { 'no-restricted-syntax': ['error', webBranch] } },
  { files: [`${SOURCE}/device/native/**`], rules: restrictImports(developmentImports) },
  {
    files: [`${SOURCE}/{components,theme}/**`],
    rules: restrictImports(developmentImports, nativeOnlyImports, apiImports),
  },
  {
    files: ['apps/mobile/tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // jest.mock factories cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
