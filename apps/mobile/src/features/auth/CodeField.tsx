import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BaseTextInput } from '@/components/BaseTextInput';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { CODE_LENGTH } from './schemas';

const LABEL = `${CODE_LENGTH}-digit code`;

export const CODE_ERROR_FIELDS = {
  code_incorrect: 'code',
  code_expired: 'code',
  code_attempts_exceeded: 'code',
} as const;

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Runs when the last digit is typed, pasted or filled in. */
  onComplete: () => void;
}

/** One invisible input over the drawn cells, so that paste and autofill deliver the whole code. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code = String(value);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  const changeCode = (text: string) => {
    const digits = text.replace(/\D/g, '');
    // Typing after a refused code starts a new one.
    const isRestarting = error?.type === 'server' && digits.startsWith(code);
    const nextCode = digits.slice(isRestarting ? code.length : 0).slice(0, CODE_LENGTH);
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      onComplete();
    }
  };

  return (
    <Field label={LABEL} error={error?.message}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.activeCell,
                error?.type === 'server' && styles.invalidCell,
              ]}
            >
              <Text variant="heading">{code[index]}</Text>
            </View>
          ))}
        </View>
        <BaseTextInput
          ref={ref}
          aria-label={LABEL}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  activeCell: { borderColor: colors.accentText },
  invalidCell: { borderColor: colors.dangerText },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
