import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import type { CardPayload, ExchangeState } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { formatTransition } from '../exchangeText';

const STATE_ICONS: Record<ExchangeState, { icon: LucideIcon; color: ColorName }> = {
  proposed: { icon: ArrowLeftRight, color: 'accentText' },
  accepted: { icon: CircleCheck, color: 'successText' },
  declined: { icon: CircleX, color: 'textSecondary' },
  cancelled: { icon: CircleX, color: 'dangerText' },
  meeting_set: { icon: MapPin, color: 'textSecondary' },
  completed_one: { icon: CircleCheck, color: 'successText' },
  completed: { icon: CircleCheck, color: 'successText' },
};

interface TransitionLineProps {
  payload: CardPayload;
  actorName: string;
}

export function TransitionLine({ payload, actorName }: TransitionLineProps) {
  return (
    <View style={styles.row}>
      <Icon {...STATE_ICONS[payload.state]} size={14} />
      <Text variant="caption" style={styles.text}>
        {formatTransition(payload, actorName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
