import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Uses fireEvent, because userEvent does not reach gesture-handler's Pressable. */
export async function pressByRole(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
