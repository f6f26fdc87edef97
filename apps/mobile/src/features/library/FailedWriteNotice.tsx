import { StyleSheet, View } from 'react-native';

import { requestConfirmation } from '@/components/confirmation';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { showStorageErrorToast } from '@/outbox/showStorageErrorToast';
import { spacing } from '@/theme/metrics';

import { discardFailedWrites, retryFailedWrites } from './libraryActions';
import { findFailedEntry, type LibraryWrite, type LocalItem } from './localItems';

const FAILURE_TEXTS: Record<LibraryWrite['type'], string> = {
  create: 'Not added.',
  update: 'Changes not saved.',
  delete: 'Not deleted.',
  uploadPhoto: 'Photo not uploaded.',
  deletePhoto: 'Photo not removed.',
};

async function confirmDiscard(itemId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: "Discard what wasn't saved?",
    confirmLabel: 'Discard changes',
    isDestructive: true,
  });
  if (isConfirmed) {
    await discardFailedWrites(itemId);
  }
}

/** Renders nothing unless the server refused a write of `item`. */
export function FailedWriteNotice({ item }: { item: LocalItem }) {
  const failedEntry = findFailedEntry(item);
  if (!failedEntry) {
    return null;
  }

  return (
    <View style={styles.notice}>
      <Text role="alert" variant="caption" color="dangerText" style={styles.reason}>
        {`${FAILURE_TEXTS[failedEntry.payload.type]} ${failedEntry.errorText}`}
      </Text>
      <TextLink
        label="Retry"
        onPress={() => void retryFailedWrites(item.id).catch(showStorageErrorToast)}
      />
      <TextLink
        label="Discard"
        onPress={() => void confirmDiscard(item.id).catch(showStorageErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reason: { flex: 1, paddingVertical: spacing.xs },
});
