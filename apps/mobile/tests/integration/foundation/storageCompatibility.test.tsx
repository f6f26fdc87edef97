import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { getMessageDraft } from '@/features/chat/messageDrafts';
import { openScanBatch } from '@/features/scanner/scanBatchStore';
import { STORAGE_MIGRATIONS } from '@/lib/storageMigrations';
import { socketServer } from '@tests/fakes/socketServer';
import { buildMessage, CONVERSATION_ID } from '@tests/fixtures/chat';
import version1Rows from '@tests/fixtures/storageVersion1.json';
import { CURRENT_USER_ID } from '@tests/fixtures/users';
import { renderComponent } from '@tests/support/render';
import { mockApi } from '@tests/support/server';

import { buildItem, mockCreation } from '../library/support';

// The fixture and the database name are those of a release. When a test here fails, add a migration.

const RELEASED_MIGRATIONS = [...STORAGE_MIGRATIONS];

describe.each([
  ['the current app', []],
  ['an app with one more format version', [(_key, value) => value]],
])('storage of version 1 in %s', (_, addedMigrations) => {
  beforeEach(async () => {
    STORAGE_MIGRATIONS.splice(0, Infinity, ...RELEASED_MIGRATIONS, ...addedMigrations);
    await createAsyncStorage(`account-${CURRENT_USER_ID}`).setMany(version1Rows);
    socketServer.handle('message:send', ({ id, body }) => ({
      data: buildMessage(1, { id, body }),
    }));
  });

  test('sends the unsent message', async () => {
    await renderComponent(<></>);

    await waitFor(() =>
      expect(socketServer.receivedEvents).toMatchObject([
        { payload: { conversation_id: CONVERSATION_ID, body: 'On my way' } },
      ]),
    );
  });

  test('sends the unsent item with its photo', async () => {
    const creations = mockCreation();
    const uploads = mockApi('put', '/library-items/:id/photos/:photoId', buildItem('Emma'));

    const { deviceServices } = await renderComponent(<></>);

    await waitFor(() => expect(uploads).toHaveLength(1));
    expect(creations[0].body).toMatchObject({
      kind: 'offered',
      book: { title: 'Emma', authors: ['Jane Austen'], language: 'en' },
      note: 'Signed',
      condition: 'worn',
      mode: 'give',
    });
    expect(deviceServices.files.createUploadPart).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///photo.jpg' }),
    );
  });

  test('has the message draft', async () => {
    await renderComponent(<></>);

    expect(getMessageDraft(CONVERSATION_ID)).toBe('How about Sat');
  });

  test('has the unsaved scans', async () => {
    const store = await openScanBatch(CURRENT_USER_ID, 'offered');

    expect(store.getState()).toMatchObject({ kind: 'wanted', scans: [{ isbn: '9781250313195' }] });
  });
});
