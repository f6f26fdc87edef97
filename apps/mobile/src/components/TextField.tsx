import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { countCharacters } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { FIELD_HEIGHT, radii, spacing } from '@/theme/metrics';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { CharacterCounter } from './CharacterCounter';
import { Field } from './Field';

export interface TextFieldProps extends BaseTextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  maxCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  maxCount,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCount !== undefined && (
    <CharacterCounter count={countCharacters(inputProps.value ?? '')} maxCount={maxCount} />
  );

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <BaseTextInput
          aria-label={label}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  input: { minHeight: FIELD_HEIGHT - 2, paddingHorizontal: spacing.lg },
  multilineInput: {
    minHeight: 102,
    maxHeight: 190,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  trailing: { paddingRight: spacing.xs },
}));
