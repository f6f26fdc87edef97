import type { Exchange } from '@/api/generated';
import type { BadgeProps } from '@/components/Badge';

import { getExchangeNoun } from './exchangeText';
import { formatLocalClock, formatLocalDate } from './meetings/meetingTime';

const WEEKDAY_RANGE_MS = 6 * 24 * 60 * 60 * 1000;
const OWN_TURN_BADGE: BadgeProps = { label: 'Your turn', tone: 'warning' };
const PEER_TURN_BADGE: BadgeProps = { label: 'Waiting', tone: 'neutral' };
const ACCEPTED_BADGE: BadgeProps = { label: 'Accepted', tone: 'success' };

function getMeetingBadge({ meeting }: Exchange): BadgeProps {
  if (!meeting) {
    return ACCEPTED_BADGE;
  }
  const remainingMs = Date.parse(meeting.starts_at) - Date.now();
  const datePattern = remainingMs >= 0 && remainingMs < WEEKDAY_RANGE_MS ? 'EEE' : 'd MMM';
  const date = formatLocalDate(meeting.local_time, datePattern);
  return { label: `${date} ${formatLocalClock(meeting.local_time)}`, tone: 'info' };
}

export function getExchangeBadge(exchange: Exchange, userId: string): BadgeProps {
  switch (exchange.state) {
    case 'proposed':
      return exchange.receiver_id === userId ? OWN_TURN_BADGE : PEER_TURN_BADGE;
    case 'accepted':
      return ACCEPTED_BADGE;
    case 'meeting_set':
      return getMeetingBadge(exchange);
    case 'completed_one':
      return exchange.completed_by.includes(userId) ? PEER_TURN_BADGE : OWN_TURN_BADGE;
    case 'completed':
      return exchange.can_rate
        ? { label: `Rate this ${getExchangeNoun(exchange)}`, tone: 'accent' }
        : { label: 'Completed', tone: 'success' };
    case 'declined':
      return { label: 'Declined', tone: 'neutral' };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'neutral' };
  }
}
