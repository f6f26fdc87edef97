import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Text } from './Text';

interface FieldProps extends Pick<ViewProps, 'onLayout'> {
  label?: string;
  hint?: string;
  error?: string;
  counter?: ReactNode;
  children: ReactNode;
}

export function Field({ label, hint, error, counter, onLayout, children }: FieldProps) {
  return (
    <View onLayout={onLayout} style={styles.field}>
      {label ? <Text variant="control">{label}</Text> : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.footer}>
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            aria-live="polite"
            color={error ? 'dangerText' : 'textSecondary'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
