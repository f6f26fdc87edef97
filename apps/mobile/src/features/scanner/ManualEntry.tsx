import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

import { IsbnForm } from './IsbnForm';

// Keeps the form's button above the keyboard.
const KEYBOARD_CLEARANCE = 110;

interface ManualEntryProps {
  notice: ReactNode;
  warning?: string;
  onSubmit: (isbn: string) => void;
}

export function ManualEntry({ notice, warning, onSubmit }: ManualEntryProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {notice}
      <IsbnForm onSubmit={onSubmit} />
      {warning ? (
        <Text variant="caption" align="center">
          {warning}
        </Text>
      ) : null}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
});
