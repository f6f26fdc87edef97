import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Meeting } from '@/api/generated';
import { Text } from '@/components/Text';
import { StaticPinMap } from '@/features/map/StaticPinMap';
import { joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { formatLocalDate, formatMeetingTime } from './meetingTime';

interface MeetingSummaryProps {
  meeting: Meeting;
  note?: string;
  children?: ReactNode;
}

export function MeetingSummary({ meeting, note, children }: MeetingSummaryProps) {
  const styles = useStyles();

  return (
    <>
      {meeting.pin && (
        <View style={styles.map}>
          <StaticPinMap position={meeting.pin} accessibilityLabel={`Map of ${meeting.label}`} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.dateTile}>
            <Text variant="label" color="accentText">
              {formatLocalDate(meeting.local_time, 'EEE')}
            </Text>
            <Text variant="heading" role="none">
              {formatLocalDate(meeting.local_time, 'd')}
            </Text>
          </View>
          <View style={styles.text}>
            <Text variant="rowTitle">{meeting.label}</Text>
            <Text variant="caption">
              {joinDetails([formatMeetingTime(meeting.local_time), note])}
            </Text>
          </View>
        </View>
        {children}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  map: { height: 150 },
  body: { gap: 14, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dateTile: {
    minWidth: 52,
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: 2 },
}));
