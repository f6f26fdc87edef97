import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { createStyles } from '@/theme/createStyles';

export function ErrorFallbackScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  const { hideSplashScreen } = useDeviceServices();
  useEffect(() => void hideSplashScreen(), [hideSplashScreen]);

  return (
    <View role="alert" style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your books and unsent messages are safe."
        action={{ label: 'Back to Home', onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
