import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PendingLabel } from '@/components/PendingLabel';
import { Text } from '@/components/Text';

import { messageOutbox } from './messageOutbox';
import type { UnsentEntry } from './timeline';

interface UnsentStatusProps {
  entry: UnsentEntry;
  isChatOpen: boolean;
}

/** In a closed chat a retry cannot succeed, and the footer already gives the reason. */
export function UnsentStatus({ entry, isChatOpen }: UnsentStatusProps) {
  if (entry.status === 'pending') {
    return <PendingLabel />;
  }

  return (
    <View style={styles.failure}>
      <Text variant="caption" color="dangerText" align="right" role="alert">
        Not sent. {isChatOpen && entry.errorText}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Discard"
          variant="ghost"
          size="small"
          onPress={() => void messageOutbox.discard(entry.id)}
        />
        {isChatOpen && (
          <Button
            label="Retry"
            variant="secondary"
            size="small"
            onPress={() => void messageOutbox.retry(entry.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row' },
});
