import { parseIsbn } from '@/features/books/isbn';

test.each([
  ['3-540-49698-x', '9783540496984'],
  ['979-8-88890-450-3', '9798888904503'],
  ['9781250313195 51999', '9781250313195'],
  ['978125031319551999', '9781250313195'],
  ['3-7471-0274-3', '9783747102749'],
  ['ISBN-13: 978-3-7471-0274-9', '9783747102749'],
  ['isbn 0141441143', '9780141441146'],
  ['978\u20110\u201114\u2011144114\u20116', '9780141441146'],
  ['\uff19\uff17\uff180141441146', '9780141441146'],
])('converts %s to the ISBN-13 %s', (text, expectedIsbn13) => {
  expect(parseIsbn(text)).toBe(expectedIsbn13);
});

test.each([
  ['a wrong ISBN-13 check digit', '9791038704023'],
  ['a wrong ISBN-10 check digit', '0141441144'],
  ['an EAN that is not a book', '6610000352289'],
  ['a printed music number', '9790260000438'],
  ['nine digits', '141441143'],
  ['fourteen digits', '97801414411461'],
  ['an X in an ISBN-13', '978014144114X'],
  ['empty text', ''],
])('rejects %s', (_description, text) => {
  expect(parseIsbn(text)).toBeNull();
});
