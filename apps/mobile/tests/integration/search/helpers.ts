import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function findResult(title: string) {
  return screen.findByRole('button', { name: new RegExp(title) });
}

export function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Title or author' }), text);
}
