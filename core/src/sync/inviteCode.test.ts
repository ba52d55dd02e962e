import { normalizeInviteCode } from './inviteCode';

test.each([
  ['KOI72XQZ', 'KOI72XQZ'],
  ['koi72xqz', 'KOI72XQZ'],
  [' koi7 2xqz\n', 'KOI72XQZ'],
  ['K O I 7 – 2 X Q Z', 'KOI72XQZ'],
  ['K017-2XQZ', 'KOI72XQZ'],
  ['KOİ72XQZ', 'KOI72XQZ'],
  ['koı72xqz', 'KOI72XQZ'],
  ['ＫＯＩ７２ＸＱＺ', 'KOI72XQZ'],
  ['Join my household with this code: KOI7-2XQZ. See you!', 'KOI72XQZ'],
  ['ko1', 'KOI'],
  ['koi72xqz9', 'KOI72XQZ9'],
])('%j is read as %s', (typed, code) => {
  expect(normalizeInviteCode(typed)).toBe(code);
});
