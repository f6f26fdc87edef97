import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { documentPicker } from '@/device/native/documentPicker';
import { files } from '@/device/native/files';
import { deleteTemporaryFiles, getStoredFilePath } from '@/device/native/fileStorage';
import { imagePicker } from '@/device/native/imagePicker';

jest.mock(
  '@react-native-documents/picker',
  () => require('@tests/fakes/nativeLibraries').documentsPicker,
);
jest.mock('react-native-blob-util', () => require('@tests/fakes/nativeLibraries').blobUtil);
jest.mock('react-native-image-picker', () => require('@tests/fakes/nativeLibraries').imagePicker);
jest.mock('react-native-vision-camera', () => require('@tests/fakes/nativeLibraries').visionCamera);
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const { fs } = ReactNativeBlobUtil;
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const EXPORT_FILE = { name: 'library.csv', type: 'text/csv', content: 'title\nEmma' };

async function createTemporaryAsset(name = 'photo.jpg') {
  await fs.writeFile(`/tmp/${name}`, 'image');
  return { uri: `file:///tmp/${encodeURIComponent(name)}`, fileName: name, type: 'image/jpeg' };
}

beforeEach(() => jest.clearAllMocks());

describe('imagePicker', () => {
  test('moves a picked image to the document directory', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [await createTemporaryAsset('my photo.jpg')] });

    const result = await imagePicker.pickImages({ source: 'gallery', maxCount: 3 });

    const uri = expect.stringMatching(/^file:\/\/\/documents\/[\w-]+\.jpg$/);
    expect(result).toEqual({
      status: 'picked',
      files: [{ uri, name: 'my photo.jpg', type: 'image/jpeg', size: 5 }],
    });
  });

  test('returns at most maxCount files', async () => {
    const assets = [
      await createTemporaryAsset('first.jpg'),
      await createTemporaryAsset('second.jpg'),
    ];
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    const result = await imagePicker.pickImages({ source: 'gallery', maxCount: 1 });

    expect(result).toMatchObject({ files: [{ name: 'first.jpg' }] });
  });

  test('does not launch the camera without the permission', async () => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValueOnce(false);

    const result = await imagePicker.pickImages({ source: 'camera', maxCount: 1 });

    expect(result).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ] as const)('maps the response %j to the status %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    expect(await imagePicker.pickImages({ source: 'camera', maxCount: 1 })).toEqual({ status });
  });
});

describe('documentPicker', () => {
  test('stores a copy of a content URI under its original name', async () => {
    await fs.writeFile('/cache/copy/document', 'title');
    (pick as jest.Mock).mockResolvedValue([
      { uri: 'content://downloads/7', name: 'books.csv', type: 'text/csv' },
    ]);
    (keepLocalCopy as jest.Mock).mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/copy/document' },
    ]);

    const file = await documentPicker.pickTextDocument();

    expect(file).toEqual({
      uri: expect.stringContaining('file:///documents/'),
      name: 'books.csv',
      type: 'text/csv',
      size: 5,
    });
  });

  test('resolves to null when the dialog is cancelled', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);

    expect(await documentPicker.pickTextDocument()).toBeNull();
  });
});

describe('deleteTemporaryFiles', () => {
  async function pickImage() {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [await createTemporaryAsset()] });
    const result = await imagePicker.pickImages({ source: 'gallery', maxCount: 1 });
    return result.files[0];
  }

  test('leaves nothing of a picked file', async () => {
    await deleteTemporaryFiles();
    const expectedNames = await fs.ls('/documents');
    await pickImage();

    await deleteTemporaryFiles();

    expect(await fs.ls('/documents')).toEqual(expectedNames);
  });

  test('keeps a retained file', async () => {
    const file = await pickImage();
    await files.retainFile(file);

    await deleteTemporaryFiles();

    expect(await fs.exists(getStoredFilePath(file))).toBe(true);
  });

  test('keeps a file that version 1.0.0 stored', async () => {
    await fs.writeFile('/documents/queued.jpg', 'image');

    await deleteTemporaryFiles();

    expect(await fs.exists('/documents/queued.jpg')).toBe(true);
  });
});

describe('files', () => {
  const storedFile = {
    uri: 'file:///previous-container/stored.jpg',
    name: 'cover.jpg',
    type: 'image/jpeg',
    size: 5,
  };
  const missingFile = { ...storedFile, uri: 'file:///documents/missing.jpg' };

  test('resolves an upload part against the current document directory', async () => {
    await fs.writeFile('/documents/stored.jpg', 'image');

    const part = await files.createUploadPart(storedFile);

    expect(part).toEqual({
      uri: 'file:///documents/stored.jpg',
      name: 'cover.jpg',
      type: 'image/jpeg',
    });
  });

  test('rejects an upload part for a missing file', async () => {
    await expect(files.createUploadPart(missingFile)).rejects.toThrow('/documents/missing.jpg');
  });

  test('deletes a stored file', async () => {
    await fs.writeFile('/documents/stored.jpg', 'image');

    await files.deleteFile(storedFile);

    expect(await fs.exists('/documents/stored.jpg')).toBe(false);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile(missingFile)).resolves.toBeUndefined();
  });

  test('passes the written text file to the save dialog', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: 'content://saved', name: 'library.csv', error: null }]);

    expect(await files.saveTextFile(EXPORT_FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({ sourceUris: ['file:///cache/library.csv'] }),
    );
  });

  test('leaves no temporary file when the save dialog is cancelled', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

    expect(await files.saveTextFile(EXPORT_FILE)).toBe('cancelled');
    expect(await fs.exists('/cache/library.csv')).toBe(false);
  });

  test('rejects when the destination cannot be written', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: 'content://saved', name: null, error: 'disk full' }]);

    await expect(files.saveTextFile(EXPORT_FILE)).rejects.toThrow('disk full');
  });
});
