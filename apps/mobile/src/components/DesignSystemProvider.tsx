import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { ConfirmationHost } from './ConfirmationHost';
import { ErrorMessageContext, type GetErrorMessage } from './ErrorMessageContext';
import { ToastHost } from './ToastHost';

interface DesignSystemProviderProps {
  getErrorMessage: GetErrorMessage;
  children: ReactNode;
}

/** Sheets render here, so every context that their content uses must be above this provider. */
export function DesignSystemProvider({ getErrorMessage, children }: DesignSystemProviderProps) {
  const { scheme } = useTheme();

  return (
    <ErrorMessageContext value={getErrorMessage}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PortalProvider>
        {children}
        <ConfirmationHost />
      </PortalProvider>
      <ToastHost />
    </ErrorMessageContext>
  );
}
