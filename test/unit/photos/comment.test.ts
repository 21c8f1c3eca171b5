import {
  getCommentLength,
  parseComment,
} from '@/features/photos/domain/comment';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['a joined emoji', FAMILY_EMOJI],
  ['a flag', '🇯🇵'],
  ['a kana with a combining mark', 'か\u3099'],
  ['a kanji outside the basic plane', '𠮷'],
])('%s counts as one character', (_name, comment) => {
  expect(getCommentLength(comment)).toBe(1);
});

test('140 emoji are accepted unchanged', () => {
  const comment = FAMILY_EMOJI.repeat(140);

  expect(parseComment(comment)._unsafeUnwrap()).toBe(comment);
});

test('141 characters are rejected', () => {
  expect(parseComment('あ'.repeat(141))._unsafeUnwrapErr().code).toBe(
    'commentTooLong'
  );
});

test('surrounding whitespace is neither counted nor stored', () => {
  const comment = 'a'.repeat(140);

  expect(parseComment(`\u3000${comment} \n`)._unsafeUnwrap()).toBe(comment);
});
