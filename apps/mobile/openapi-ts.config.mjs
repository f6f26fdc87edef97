import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.yaml',
  output: {
    path: 'src/api/generated',
    // Removing the directory first would break a running Metro's module graph.
    clean: false,
    // The client's runtime refers to DOM types, which React Native's configuration omits.
    header: [
      '// Generated from openapi.yaml by `npm run generate`. Do not edit.',
      '// @ts-nocheck',
    ],
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@tanstack/react-query', infiniteQueryOptions: false, infiniteQueryKeys: false },
  ],
});
