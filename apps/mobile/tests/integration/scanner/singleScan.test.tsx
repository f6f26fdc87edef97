import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AddBookScreen } from '@/screens/library/AddBookScreen';
import { createFakeDeviceServices } from '@tests/fakes/createFakeDeviceServices';
import { pressButton } from '@tests/support/controls';
import { setAppState } from '@tests/support/environment';
import { getCurrentRoute, navigateTo } from '@tests/support/render';

import { EMMA, mockCatalog, renderScanner, scanBarcodes } from './support';

const NON_BOOK_BARCODE = '0884912129741';
const EmptyScreen = () => null;

function createCamera({ status = 'granted', isGrantedOnRequest = true, hasCamera = true }) {
  return {
    ...createFakeDeviceServices().camera,
    permission: {
      getStatus: jest.fn().mockResolvedValue(status),
      request: jest.fn().mockResolvedValue(isGrantedOnRequest),
    },
    getCapabilities: async () => ({ hasCamera, hasTorch: hasCamera }),
  };
}

async function submitIsbn(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('ISBN'), text);
  await pressButton('Find book');
}

test('a non-book barcode and ten frames of an ISBN cause one lookup and one navigation', async () => {
  const lookups = mockCatalog();
  const { deviceServices } = await renderScanner({}, { screens: { AddBook: AddBookScreen } });

  await scanBarcodes(NON_BOOK_BARCODE, ...Array(10).fill('9781250313195'));

  expect(await screen.findByText('Emma')).toBeOnTheScreen();
  expect(lookups.map(({ params }) => params.isbn)).toEqual(['9781250313195']);
  expect(deviceServices.vibrate).toHaveBeenCalledTimes(1);
});

test('a second book in the same frame does not replace the first', async () => {
  await renderScanner({ kind: 'wanted' }, { screens: { AddBook: EmptyScreen } });

  await scanBarcodes(EMMA.isbn13, '9783540496984');

  expect(getCurrentRoute()).toMatchObject({
    name: 'AddBook',
    params: { isbn: EMMA.isbn13, kind: 'wanted' },
  });
});

test('explains a barcode that is not an ISBN', async () => {
  await renderScanner();

  await scanBarcodes(NON_BOOK_BARCODE);

  expect(screen.getByText(/Not a book barcode/)).toBeOnTheScreen();
});

test('scanning to search opens Search with the ISBN', async () => {
  const { onNavigate } = await renderScanner({ purpose: 'search' });

  await scanBarcodes(EMMA.isbn13);

  expect(onNavigate.mock.calls).toEqual([
    ['Tabs', { screen: 'Search', params: { query: EMMA.isbn13 } }],
  ]);
});

test('the torch button switches the torch on', async () => {
  await renderScanner();

  await pressButton('Turn torch on');

  expect(screen.getByTestId('barcode-view')).toHaveProp('isTorchOn', true);
});

test.each([
  ['another screen has the focus', () => navigateTo('Other')],
  ['the app is in the background', () => setAppState('background')],
])('the camera is off while %s', async (_situation, leaveScanner) => {
  await renderScanner({}, { screens: { Other: EmptyScreen } });
  await screen.findByTestId('barcode-view');

  await leaveScanner();

  expect(screen.getByTestId('barcode-view', { includeHiddenElements: true })).toHaveProp(
    'isActive',
    false,
  );
});

describe('without camera access', () => {
  test('granting the permission starts the camera', async () => {
    await renderScanner(
      {},
      { deviceServices: { camera: createCamera({ status: 'not-determined' }) } },
    );

    await pressButton('Use the camera');

    expect(await screen.findByTestId('barcode-view')).toHaveProp('isActive', true);
  });

  test('a refusal shows the settings link although Android still reports not-determined', async () => {
    const camera = createCamera({ status: 'not-determined', isGrantedOnRequest: false });
    await renderScanner({}, { deviceServices: { camera } });

    await pressButton('Use the camera');
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a permission granted in the settings applies on return', async () => {
    const camera = createCamera({ status: 'denied' });
    await renderScanner({}, { deviceServices: { camera } });
    await pressButton('Open settings');

    camera.permission.getStatus.mockResolvedValue('granted');
    await setAppState('active');

    expect(await screen.findByTestId('barcode-view')).toBeOnTheScreen();
  });

  test('a typed ISBN-10 opens Add Book with its ISBN-13', async () => {
    const deviceServices = { camera: createCamera({ hasCamera: false }) };
    await renderScanner({}, { deviceServices, screens: { AddBook: EmptyScreen } });

    await submitIsbn('3-540-49698-x');

    await waitFor(() => expect(getCurrentRoute()?.params).toMatchObject({ isbn: '9783540496984' }));
  });

  test('a wrong check digit shows an error and keeps the text', async () => {
    await renderScanner({}, { deviceServices: { camera: createCamera({ status: 'denied' }) } });

    await submitIsbn('9791038704023');

    expect(screen.getByText('Invalid ISBN')).toBeOnTheScreen();
    expect(screen.getByLabelText('ISBN')).toHaveDisplayValue('9791038704023');
  });
});
