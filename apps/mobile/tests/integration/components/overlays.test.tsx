import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { ToastOutlet } from '@/components/ToastOutlet';
import { useUnsavedChangesGuard } from '@/components/useUnsavedChangesGuard';
import { pressButton, typeText } from '@tests/support/controls';
import { getCurrentRoute, renderComponent, renderScreen } from '@tests/support/render';

function OpenActionSheet({ onEdit = () => {} }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ label: 'Edit', onPress: onEdit }];
  return (
    <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Emma" actions={actions} />
  );
}

function DirtyForm() {
  const { leaveScreen } = useUnsavedChangesGuard(true);
  return <ScreenLayout variant="pushed" footer={<Button label="Save" onPress={leaveScreen} />} />;
}

afterEach(() => jest.restoreAllMocks());

test('an action sheet runs the chosen action and closes', async () => {
  const onEdit = jest.fn();
  await renderComponent(<OpenActionSheet onEdit={onEdit} />);

  await pressButton('Edit');

  expect(onEdit).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Emma')).not.toBeOnTheScreen();
});

test('a sheet that reopens while it is closing starts with new content', async () => {
  function NoteSheet() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="New note">
          <TextField label="Note" />
        </Sheet>
      </>
    );
  }
  await renderComponent(<NoteSheet />);
  await pressButton('Open');
  await typeText('Note', 'Draft');

  await pressButton('Dismiss');
  await pressButton('Open');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});

test.each([
  [200, 1],
  [2_000, 0],
])('a sheet with content %d high scrolls %d footer button', async (height, expectedCount) => {
  const footer = <Button label="Done" onPress={jest.fn()} />;
  await renderComponent(<Sheet isOpen onClose={jest.fn()} title="Genre" footer={footer} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'contentSizeChange', 320, height);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(within(scrollView).queryAllByText('Done')).toHaveLength(expectedCount);
});

test('an open sheet hides the screen behind it from TalkBack', async () => {
  await renderComponent(<OpenActionSheet />);
  const findHiddenViews = () =>
    screen.UNSAFE_queryAllByProps({
      importantForAccessibility: 'no-hide-descendants',
      collapsable: false,
    });
  expect(findHiddenViews()).not.toEqual([]);

  await pressButton('Close');

  expect(findHiddenViews()).toEqual([]);
});

test("Android's back button closes the sheet and keeps the screen", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const backHandlers: (() => unknown)[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler: any) => {
    backHandlers.push(handler);
    return { remove: () => {} };
  });
  await renderComponent(<OpenActionSheet />);
  // The navigator's handler, then the sheet's, which subscribes in an effect after it is visible.
  await waitFor(() => expect(backHandlers).toHaveLength(2));

  await act(async () => backHandlers.findLast((handler) => handler()));

  expect(screen.queryByText('Emma')).not.toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Screen');
});

test('a confirmation stays mounted when the action sheet that opened it unmounts', async () => {
  const askForConfirmation = () =>
    void requestConfirmation({ title: 'Sure?', confirmLabel: 'Yes' });
  await renderComponent(<OpenActionSheet onEdit={askForConfirmation} />);
  await pressButton('Edit');
  const heading = await screen.findByText('Sure?');

  await waitFor(() =>
    expect(screen.queryAllByText('Emma', { includeHiddenElements: true }).length).toBe(0),
  );

  expect(heading).toBeOnTheScreen();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss', false],
])('pressing %s resolves a confirmation to %s', async (buttonName, expected) => {
  const onResult = jest.fn();
  await renderComponent(<></>);
  act(() => void requestConfirmation({ title: 'Sure?', confirmLabel: 'Delete' }).then(onResult));

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test("a toast's action runs and hides the toast", async () => {
  const onPress = jest.fn();
  await renderComponent(<></>);
  act(() => showToast('Match hidden', { action: { label: 'Undo', onPress } }));

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Match hidden')).not.toBeOnTheScreen();
});

test("a toast moves to the top, clear of an open sheet's buttons", async () => {
  await renderComponent(<OpenActionSheet />);

  act(() => showToast('Saved'));

  const { style } = screen.UNSAFE_getByType(ToastOutlet).findByProps({ enabled: false }).props;
  expect(StyleSheet.flatten(style)).toHaveProperty('top');
});

describe('a form with unsaved changes', () => {
  test.each([
    ['Keep editing', 'Screen'],
    ['Discard', 'Previous'],
  ])('after Back and %s, the route is %s', async (buttonName, expectedRouteName) => {
    await renderScreen(DirtyForm);

    await pressButton('Back');
    await pressButton(buttonName);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe(expectedRouteName));
  });

  test('closes without a question after a save', async () => {
    await renderScreen(DirtyForm);

    await pressButton('Save');

    expect(getCurrentRoute()?.name).toBe('Previous');
  });
});
