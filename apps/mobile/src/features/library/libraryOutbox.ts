import { isNotFoundError } from '@/api/errors';
import {
  createLibraryItem,
  deleteItemPhoto,
  deleteLibraryItem,
  type Language,
  type LibraryItem,
  type LibraryItemUpdateRequest,
  updateLibraryItem,
  uploadItemPhoto,
} from '@/api/generated';
import { cacheLibraryItem, invalidateLibraryDependents } from '@/api/hooks/library';
import type { DeviceServices } from '@/device/deviceServices';
import type { FileService } from '@/device/files';
import { MULTIPART_REQUEST_OPTIONS } from '@/device/multipart';
import { isStoredBook } from '@/features/books/bookChoice';
import { Outbox } from '@/outbox/Outbox';

import type { ItemFields, LibraryWrite } from './localItems';
import { useUploadProgressStore } from './uploadProgress';

type PhotoUpload = Extract<LibraryWrite, { type: 'uploadPhoto' }>;

function buildRequestBody({ book, ...fields }: ItemFields): LibraryItemUpdateRequest {
  if (isStoredBook(book)) {
    return { ...fields, book_id: book.id };
  }
  const { isbn13, language, ...details } = book;
  return {
    ...fields,
    book: { ...details, isbn: isbn13, language: (language as Language) || null },
  };
}

function hasUnsentCreation(itemId: string): boolean {
  return libraryOutbox
    .getEntries()
    .some(({ payload }) => payload.type === 'create' && payload.itemId === itemId);
}

async function uploadPhoto(
  { itemId, photoId, file }: PhotoUpload,
  files: FileService,
): Promise<LibraryItem | null> {
  useUploadProgressStore.setState({ photoId, fraction: 0 });
  try {
    const response = await uploadItemPhoto({
      path: { item_id: itemId, photo_id: photoId },
      body: { file: await files.createUploadPart(file) },
      onUploadProgress: ({ progress = 0 }) =>
        useUploadProgressStore.setState({ fraction: progress }),
      ...MULTIPART_REQUEST_OPTIONS,
    });
    return response.data;
  } catch (error) {
    // The photo of a deleted item is dropped; that of an item whose creation failed is kept.
    if (hasUnsentCreation(itemId)) {
      throw error;
    }
    return ignoreNotFound(error);
  } finally {
    useUploadProgressStore.setState({ photoId: null });
  }
}

/** Resolves to the item's new state, or to null when it no longer exists. */
async function requestWrite(write: LibraryWrite, files: FileService): Promise<LibraryItem | null> {
  const path = { item_id: write.itemId };
  switch (write.type) {
    case 'create': {
      const body = { id: write.itemId, ...buildRequestBody(write.fields) };
      return (await createLibraryItem({ body })).data;
    }
    case 'update':
      return (await updateLibraryItem({ path, body: buildRequestBody(write.fields) })).data;
    case 'uploadPhoto':
      return uploadPhoto(write, files);
    case 'deletePhoto':
      return deleteItemPhoto({ path: { ...path, photo_id: write.photoId } }).then(
        ({ data }) => data,
        ignoreNotFound,
      );
    case 'delete':
      return deleteLibraryItem({ path }).then(() => null, ignoreNotFound);
  }
}

function ignoreNotFound(error: unknown): null {
  if (isNotFoundError(error)) {
    return null;
  }
  throw error;
}

/** A refused write that a later one has replaced would hide the new state, and Retry would undo it. */
async function discardSupersededWrites(write: LibraryWrite): Promise<void> {
  const { type, itemId } = write;
  const entries = libraryOutbox.getEntries();
  const writeIndex = entries.findIndex(({ payload }) => payload === write);
  const supersededEntries = entries.filter(
    ({ status, payload }, index) =>
      index < writeIndex &&
      status === 'failed' &&
      payload.itemId === itemId &&
      (type === 'delete' || (type === 'update' && payload.type === 'update')),
  );
  await libraryOutbox.discard(...supersededEntries.map(({ id }) => id));
}

async function sendWrite(write: LibraryWrite, { files }: DeviceServices): Promise<void> {
  await cacheLibraryItem(write.itemId, await requestWrite(write, files));
  await discardSupersededWrites(write);
  const pendingEntries = libraryOutbox.getEntries().filter(({ status }) => status === 'pending');
  // Only after the last write of a series, such as a scanned shelf.
  if (pendingEntries.length === 1) {
    invalidateLibraryDependents();
  }
}

async function deleteUploadFile(write: LibraryWrite, { files }: DeviceServices): Promise<void> {
  if (write.type !== 'uploadPhoto') {
    return;
  }
  // Saving over a failed write queues its uploads again, and the new entries need the file.
  const isFileInUse = libraryOutbox
    .getEntries()
    .some(({ payload }) => payload.type === 'uploadPhoto' && payload.photoId === write.photoId);
  if (!isFileInUse) {
    await files.deleteFile(write.file);
  }
}

export const libraryOutbox: Outbox<LibraryWrite> = new Outbox({
  name: 'library',
  send: sendWrite,
  onRemove: deleteUploadFile,
});
