import { buildItemSummary } from '@tests/fixtures/books';

import { buildProposalRequest, suggestDraft } from '@/features/exchanges/proposals/proposalDraft';

test("a peer's give-only item suggests asking for it", () => {
  const item = buildItemSummary({ mode: 'give' });

  expect(buildProposalRequest('id', suggestDraft(undefined, item))).toEqual({
    conversation_id: 'id',
    give_item_id: item.id,
    return_item_id: null,
  });
});

test('a two-way draft with one item is not ready to send', () => {
  expect(buildProposalRequest('id', suggestDraft(buildItemSummary()))).toBeUndefined();
});
