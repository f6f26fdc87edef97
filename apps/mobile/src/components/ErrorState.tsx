import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext } from 'react';

import { EmptyState } from './EmptyState';
import { ErrorMessageContext } from './ErrorMessageContext';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const getErrorMessage = useContext(ErrorMessageContext);

  return (
    <EmptyState
      icon={TriangleAlert}
      title="That didn't load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
