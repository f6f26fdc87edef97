import { createHash } from 'node:crypto';

// Runs with different TEST_NAMESPACE values get different ports, and can share a machine.
const namespaceHash = createHash('sha256')
  .update(process.env.TEST_NAMESPACE ?? 'default')
  .digest();

export const API_PORT = 20_000 + (namespaceHash.readUInt16BE() % 5_000) * 2;
export const PREVIEW_PORT = API_PORT + 1;

export const SERVER_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
