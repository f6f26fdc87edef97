import ReactNativeBlobUtil from 'react-native-blob-util';

import { generateUuid } from '@/lib/uuid';

import type { LocalFile } from '../files';

const { fs } = ReactNativeBlobUtil;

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
  await fs.mv(decodeURIComponent(uri.replace('file://', '')), path);
  const { size } = await fs.stat(path);
  return { uri: convertPathToUri(path), name, type, size };
}
