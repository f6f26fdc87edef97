import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { Composer } from '@/components/Composer';
import { renderComponent } from '@tests/support/render';

async function sendDraft(draft: string, onSend: (text: string) => unknown) {
  await renderComponent(<Composer placeholder="Message" maxLength={10} onSend={onSend} />);
  fireEvent.changeText(screen.getByLabelText('Message'), draft);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('sends the trimmed text and clears the input', async () => {
  const onSend = jest.fn();

  await sendDraft('  Hello ', onSend);

  expect(onSend).toHaveBeenCalledWith('Hello');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('restores the text when sending fails', async () => {
  await sendDraft('Hello', () => Promise.reject(new Error('refused')));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('keeps text over the limit and shows its length', async () => {
  const onSend = jest.fn();

  await sendDraft('Hello, world', onSend);

  expect(onSend).not.toHaveBeenCalled();
  expect(screen.getByText('12 / 10')).toBeOnTheScreen();
});
