import type { MatchKind } from '@/api/generated';
import type { BadgeProps } from '@/components/Badge';

interface MatchText {
  badge: BadgeProps;
  actionLabel: string;
}

export const MATCH_TEXTS: Record<MatchKind, MatchText> = {
  mutual: { badge: { label: 'Mutual', tone: 'accent' }, actionLabel: 'Propose swap' },
  gift: { badge: { label: 'Gift', tone: 'success' }, actionLabel: 'Ask as a gift' },
  exchange_offer: { badge: { label: 'For a swap', tone: 'info' }, actionLabel: 'Propose swap' },
  wants_my_book: {
    badge: { label: 'Wants yours', tone: 'warning' },
    actionLabel: 'Offer your book',
  },
};
