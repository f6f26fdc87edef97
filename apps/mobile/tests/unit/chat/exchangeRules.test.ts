import { buildExchange, PEER_ID } from '@tests/fixtures/chat';
import { CURRENT_USER_ID } from '@tests/fixtures/users';

import { getNextActions, listExchangeItems } from '@/features/exchanges/exchangeRules';

test.each([
  [CURRENT_USER_ID, ['The Great Gatsby', 'Middlemarch']],
  [PEER_ID, ['Middlemarch', 'The Great Gatsby']],
])('a two-way exchange lists the book that user %s gets first', (userId, expectedTitles) => {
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
