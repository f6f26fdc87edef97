import { Platform, type TextInputProps } from 'react-native';

export const ISBN_INPUT_PROPS = {
  // An ISBN-10 can end in X, which the number pads lack.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'characters',
  autoCorrect: false,
  submitBehavior: 'submit',
} satisfies TextInputProps;
