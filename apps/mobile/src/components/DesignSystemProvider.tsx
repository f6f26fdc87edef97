import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { ConfirmationOutlet } from './ConfirmationOutlet';
import { ErrorMessageContext, type GetErrorMessage } from './ErrorMessageContext';
import { useHasOpenSheet } from './openSheetStore';
import { ToastOutlet } from './ToastOutlet';

interface DesignSystemProviderProps {
  getErrorMessage: GetErrorMessage;
  children: ReactNode;
}

/** Sheets render here, so every context that their content uses must be above this provider. */
export function DesignSystemProvider({ getErrorMessage, children }: DesignSystemProviderProps) {
  const { scheme } = useTheme();
  const hasOpenSheet = useHasOpenSheet();

  return (
    <ErrorMessageContext value={getErrorMessage}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PortalProvider>
        {/* Android ignores a sheet's `aria-modal`, so TalkBack would reach the screen behind it. */}
        <View
          collapsable={false}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
        <ConfirmationOutlet />
      </PortalProvider>
      <ToastOutlet />
    </ErrorMessageContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
