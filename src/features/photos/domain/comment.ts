import { err, ok, type Result } from 'neverthrow';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Failure } from '@/core/errors/failure';

export const MAX_COMMENT_LENGTH = 140;

/** Counts the graphemes that would be stored, so an emoji is one. */
export function getCommentLength(comment: string): number {
  return countGraphemes(comment.trim());
}

export function isCommentTooLong(comment: string): boolean {
  return getCommentLength(comment) > MAX_COMMENT_LENGTH;
}

/** Returns the text to store. A long comment is rejected, never truncated. */
export function parseComment(input: string): Result<string, Failure> {
  return isCommentTooLong(input)
    ? err({ code: 'commentTooLong' })
    : ok(input.trim());
}
