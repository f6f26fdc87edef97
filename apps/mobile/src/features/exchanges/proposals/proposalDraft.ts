import type { ExchangeKind, ItemSummary, ProposalRequest } from '@/api/generated';

/** The items that a match or a listing hands to the chat. */
export interface ProposalPrefill {
  ownItemId?: string;
  peerItemId?: string;
  /** Defaults to the kind that the items' modes suggest. */
  kind?: ExchangeKind;
}

export type ProposalSide = 'peerItem' | 'ownItem';

export interface ProposalDraft extends Partial<Record<ProposalSide, ItemSummary>> {
  kind: ExchangeKind;
}

/** The items that each kind needs, with the one that the user gets first. */
export const SIDES_BY_KIND: Record<ExchangeKind, [ProposalSide, ...ProposalSide[]]> = {
  two_way: ['peerItem', 'ownItem'],
  offered_gift: ['ownItem'],
  requested_gift: ['peerItem'],
};

/** Suggests a gift only where the item's owner has marked it as one. */
export function suggestDraft(ownItem?: ItemSummary, peerItem?: ItemSummary): ProposalDraft {
  if (peerItem?.mode === 'give' && !ownItem) {
    return { kind: 'requested_gift', peerItem };
  }
  if (ownItem?.mode === 'give' && !peerItem) {
    return { kind: 'offered_gift', ownItem };
  }
  return { kind: 'two_way', ownItem, peerItem };
}

export function findEmptySide(draft: ProposalDraft): ProposalSide | undefined {
  return SIDES_BY_KIND[draft.kind].find((side) => draft[side] === undefined);
}

/** Returns undefined while an item is still to be chosen. */
export function buildProposalRequest(
  conversationId: string,
  draft: ProposalDraft,
): ProposalRequest | undefined {
  const giveItem = draft.kind === 'requested_gift' ? draft.peerItem : draft.ownItem;
  if (!giveItem || findEmptySide(draft)) {
    return undefined;
  }
  return {
    conversation_id: conversationId,
    give_item_id: giveItem.id,
    return_item_id: draft.kind === 'two_way' ? draft.peerItem?.id : null,
  };
}
