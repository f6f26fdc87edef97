import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormFooter, type FormFooterProps } from '@/components/FormFooter';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface AuthFormLayoutProps extends FormFooterProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthFormLayout({
  title,
  description,
  children,
  ...footerProps
}: AuthFormLayoutProps) {
  const { colors } = useTheme();

  return (
    <ScreenLayout
      variant="pushed"
      isScrollable
      backdropColor={colors.accentBackdrop}
      footer={<FormFooter {...footerProps} />}
    >
      <View style={styles.introduction}>
        <Text variant="title">{title}</Text>
        <Text color="textSecondary">{description}</Text>
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
