import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { fonts } from '@/theme/typography';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A sheet follows the keyboard only for inputs that report their focus to it. */
export const IsInSheetContext = createContext(false);

const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentText}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.textPrimary,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
