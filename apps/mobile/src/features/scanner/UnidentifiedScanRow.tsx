import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/lib/useIsOnline';
import { createStyles } from '@/theme/createStyles';
import { coverWidths, spacing } from '@/theme/metrics';

import type { Scan } from './scanBatchStore';

export function UnidentifiedScanRow({ scan, onPress }: { scan: Scan; onPress: () => void }) {
  const styles = useStyles();
  const pendingText = useIsOnline() ? 'Looking it up…' : 'Waiting for a connection';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.coverOutline} />
      <View style={styles.text}>
        <Text variant="rowTitle" color={scan.isLookupPending ? 'textSecondary' : 'warningText'}>
          {scan.isLookupPending ? pendingText : 'Not found — enter details'}
        </Text>
        <Text variant="mono">{scan.isbn}</Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  coverOutline: {
    width: coverWidths.thumbnail,
    aspectRatio: 2 / 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 5,
    borderColor: colors.textSecondary,
  },
  text: { flex: 1, gap: 2 },
}));
