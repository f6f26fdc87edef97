import ReactNativeBlobUtil from 'react-native-blob-util';

import { generateUuid } from '@/lib/uuid';

import type { LocalFile } from '../files';

const { fs } = ReactNativeBlobUtil;

// An empty file of this suffix marks the stored file of the same name as temporary.
const MARKER_SUFFIX = '.temporary';

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** An iOS update moves the app's container, so only the last segment of a stored `uri` stays valid. */
export function getStoredFilePath({ uri }: Pick<LocalFile, 'uri'>): string {
  return `${fs.dirs.DocumentDir}${uri.slice(uri.lastIndexOf('/'))}`;
}

/** Moves a picker's temporary file, which the system may delete at any time, to the document directory. */
export async function storeFile({ uri, name, type }: Omit<LocalFile, 'size'>): Promise<LocalFile> {
  const extension = /\.[a-z0-9]+$/i.exec(name)?.[0] ?? '';
  const path = `${fs.dirs.DocumentDir}/${generateUuid()}${extension}`;
  await fs.writeFile(`${path}${MARKER_SUFFIX}`, '', 'utf8');
  await fs.mv(decodeURIComponent(uri.replace('file://', '')), path);
  const { size } = await fs.stat(path);
  return { uri: convertPathToUri(path), name, type, size };
}

async function unlinkIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export function retainStoredFile(path: string): Promise<void> {
  return unlinkIfExists(`${path}${MARKER_SUFFIX}`);
}

export async function deleteStoredFile(path: string): Promise<void> {
  await unlinkIfExists(path);
  await unlinkIfExists(`${path}${MARKER_SUFFIX}`);
}

/** Deletes what a killed process had picked but not retained. Call it before any picker opens. */
export async function deleteTemporaryFiles(): Promise<void> {
  const names = await fs.ls(fs.dirs.DocumentDir);
  const paths = names
    .filter((name) => name.endsWith(MARKER_SUFFIX))
    .map((name) => `${fs.dirs.DocumentDir}/${name.slice(0, -MARKER_SUFFIX.length)}`);
  await Promise.all(paths.map(deleteStoredFile));
}
