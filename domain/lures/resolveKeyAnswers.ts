import type { KeyAnswer, KeyQuestion } from '@/types/lureKey';

/** Follows `answerIds` down from `question`. Stops at a leaf or at the first id that is not an option. */
export function resolveKeyAnswers(
  question: KeyQuestion,
  [answerId, ...remainingIds]: readonly string[],
): KeyAnswer[] {
  const answer = question.answers.find(({ id }) => id === answerId);
  if (!answer) return [];
  return 'asks' in answer.next
    ? [answer, ...resolveKeyAnswers(answer.next, remainingIds)]
    : [answer];
}
