import type { MatchKind } from '@/api/generated';
import type { BadgeTone } from '@/components/Badge';

interface MatchText {
  badgeLabel: string;
  badgeTone: BadgeTone;
  actionLabel: string;
}

export const MATCH_TEXTS: Record<MatchKind, MatchText> = {
  mutual: { badgeLabel: 'Mutual', badgeTone: 'accent', actionLabel: 'Propose swap' },
  gift: { badgeLabel: 'Gift', badgeTone: 'success', actionLabel: 'Ask as a gift' },
  exchange_offer: { badgeLabel: 'For a swap', badgeTone: 'info', actionLabel: 'Propose swap' },
  wants_my_book: {
    badgeLabel: 'Wants yours',
    badgeTone: 'warning',
    actionLabel: 'Offer your book',
  },
};
