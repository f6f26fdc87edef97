import { fireEvent, screen } from '@testing-library/react-native';

export function findResult(title: string) {
  return screen.findByRole('button', { name: new RegExp(title) });
}

export function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Title or author' }), text);
}
