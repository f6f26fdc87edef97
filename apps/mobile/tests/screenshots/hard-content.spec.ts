import { openConversation, sendMessage } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { createItem } from '../e2e/support/library';
import { openScreen, selectTab } from '../e2e/support/navigation';
import { callApi, createUser } from '../e2e/support/users';
import { captureSheet, captureState } from './support/capture';

const BUENOS_AIRES = { city_id: 3435910, position: null };
const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who Lived Eight and Twenty Years, All Alone in an Un-inhabited Island on the Coast of America, Near the Great Oroonoque';
const LONG_WORD = 'Donaudampfschifffahrtsgesellschaftskapitänswitwe';
const ARABIC_TITLE = 'موسم الهجرة إلى الشمال';
const JAPANESE_TITLE = '世界の終りとハードボイルド・ワンダーランド';
const MIXED_TEXT = `${LONG_WORD} ${JAPANESE_TITLE} ${ARABIC_TITLE} 📚`;

function createItemWithoutAuthor(user, title: string) {
  return createItem(user, { title, book: { title, authors: [], language: 'de', genres: [] } });
}

async function createHardContent() {
  const user = await createUser('Maximiliana-Guadalupe Featherstonehaughs', BUENOS_AIRES);
  const peer = await createUser('Wolfeschlegelsteinhausen Bergerdorff Jr.', BUENOS_AIRES);
  const longBook = {
    title: LONG_TITLE,
    author: 'Daniel Defoe, with an introduction by Virginia Woolf',
  };
  const japaneseBook = { title: JAPANESE_TITLE, author: '村上春樹', language: 'ja' };
  const arabicBook = { title: ARABIC_TITLE, author: 'الطيب صالح', language: 'ar' };

  for (const owner of [user, peer]) {
    await createItemWithoutAuthor(owner, LONG_WORD);
    await createItem(owner, { ...arabicBook, mode: 'give', condition: 'like_new' });
    await createItem(owner, { ...longBook, kind: 'reading' });
  }
  const ownItem = await createItem(user, japaneseBook);
  const peerItem = await createItem(peer, { ...longBook, note: MIXED_TEXT });
  await createItem(user, { ...longBook, kind: 'wanted' });
  await createItem(peer, { ...japaneseBook, kind: 'wanted' });
  return { user, peer, ownItem, peerItem };
}

test('long, unbroken, Japanese and Arabic text', async ({ openApp }) => {
  const { user, peer, ownItem, peerItem } = await createHardContent();
  const bookId = peerItem.book.id;
  await callApi(peer, 'POST', `/books/${bookId}/thread/posts`, { text: MIXED_TEXT });
  const community = await callApi(peer, 'POST', '/communities', {
    name: 'Asociación de Lectoras y Lectores de Villa General Mitre Sur',
    type: 'neighborhood',
    city_id: BUENOS_AIRES.city_id,
    description: `${MIXED_TEXT} ${LONG_TITLE}`,
    join_policy: 'open',
  });
  await callApi(peer, 'POST', `/communities/${community.id}/posts`, {
    kind: 'seeking',
    text: MIXED_TEXT,
    book_id: bookId,
  });
  await callApi(user, 'PUT', `/communities/${community.id}/membership`);
  const page = await openApp(user);
  await expect(page.getByRole('group', { name: /^Match with/ })).toBeVisible();

  const screens: [name: string, screen: string, params?: object][] = [
    ['home', 'Home'],
    ['library', 'Library'],
    ['search', 'Search'],
    ['listing', 'ListingDetail', { itemId: peerItem.id }],
    ['user', 'UserProfile', { userId: peer.id }],
    ['profile', 'Profile'],
    ['reading-now', 'ReadingNow'],
    ['thread', 'BookThread', { bookId }],
    ['communities', 'Communities'],
    ['board', 'CommunityDetail', { communityId: community.id, tab: 'board' }],
  ];
  for (const [name, screen, params] of screens) {
    await openScreen(page, screen, params);
    await captureState(page, name);
  }
  await selectTab(page, 'Top readers');
  await captureState(page, 'top-readers');
  await openScreen(page, 'Library', { kind: 'wanted' });
  await captureSheet(page, 'item-menu', /^Options for/);
  await captureSheet(page, 'delete-confirmation', /^Options for/, 'Delete');

  const conversationId = await openConversation(user, peer);
  const { id: exchangeId } = await callApi(peer, 'POST', '/exchanges', {
    conversation_id: conversationId,
    give_item_id: peerItem.id,
    return_item_id: ownItem.id,
  });
  await openScreen(page, 'Chat', { conversationId });
  await captureState(page, 'chat-proposal');
  await callApi(user, 'POST', `/exchanges/${exchangeId}/accept`);
  await sendMessage(page, MIXED_TEXT);
  await captureState(page, 'chat-accepted');
  await openScreen(page, 'Chats');
  await captureState(page, 'chats');

  await callApi(peer, 'POST', `/exchanges/${exchangeId}/complete`);
  await callApi(user, 'POST', `/exchanges/${exchangeId}/complete`);
  await openScreen(page, 'Rate', { exchangeId });
  await captureState(page, 'rate');
});
