import { request } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

/** Metro builds on the first request, which would otherwise count against the first test's timeout. */
export default async function buildBundle() {
  const client = await request.newContext();
  const response = await client.get(`${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`, {
    timeout: 0,
  });
  if (!response.ok()) {
    throw new Error(`The preview bundle failed to build: ${(await response.json()).message}`);
  }
  await client.dispose();
}
