import { buildItemSummary } from '@tests/fixtures/books';
import { buildExchange, PEER_ID } from '@tests/fixtures/chat';
import { CURRENT_USER_ID } from '@tests/fixtures/users';

import { getNextActions, listExchangeItems } from '@/features/exchanges/exchangeRules';
import { formatMeetingTime } from '@/features/exchanges/meetings/meetingTime';
import { buildProposalRequest, suggestDraft } from '@/features/exchanges/proposals/proposalDraft';

test.each([
  [CURRENT_USER_ID, ['The Great Gatsby', 'Middlemarch']],
  [PEER_ID, ['Middlemarch', 'The Great Gatsby']],
])('a swap lists the book that user %s gets first', (userId, expectedTitles) => {
  const items = listExchangeItems(buildExchange(), userId);

  expect(items.map(({ book }) => book.title)).toEqual(expectedTitles);
});

test.each([
  ['offered_gift', true],
  ['requested_gift', false],
] as const)('the item of a received %s has isIncoming %s', (kind, isIncoming) => {
  const exchange = buildExchange({ kind, return_book: null, return_item_id: null });

  expect(listExchangeItems(exchange, CURRENT_USER_ID)).toMatchObject([{ isIncoming }]);
});

test('a proposer cannot answer the proposal', () => {
  expect(getNextActions(buildExchange(), PEER_ID)).toEqual([]);
});

test('only the user who has not marked completion can mark it', () => {
  const exchange = buildExchange({ state: 'completed_one', completed_by: [PEER_ID] });

  expect(getNextActions(exchange, PEER_ID)).toEqual([]);
  expect(getNextActions(exchange, CURRENT_USER_ID)).toEqual(['complete']);
});

test("a peer's give-only item suggests asking for it", () => {
  const item = buildItemSummary({ mode: 'give' });

  expect(buildProposalRequest('id', suggestDraft(undefined, item))).toEqual({
    conversation_id: 'id',
    give_item_id: item.id,
    return_item_id: null,
  });
});

test('a swap with one item is not ready to send', () => {
  expect(buildProposalRequest('id', suggestDraft(buildItemSummary()))).toBeUndefined();
});

test("a meeting shows its city's wall clock", () => {
  expect(formatMeetingTime('2027-03-28T18:00')).toBe('28 March at 18:00');
});
