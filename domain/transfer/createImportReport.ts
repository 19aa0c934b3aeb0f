import type {
  AnswerTypes,
  ImportProblem,
  Question,
  QuestionKind,
  QuestionOf,
} from '@/types/transfer';

export function getQuestionKey({ kind, subject }: Pick<Question, 'kind' | 'subject'>): string {
  return `${kind}:${subject.toLowerCase()}`;
}

/** Collects the questions and problems that come up while a file is interpreted. */
export function createImportReport(answers: readonly Question[]) {
  const answersByKey = new Map(answers.map((entry) => [getQuestionKey(entry), entry.answer]));
  const questionsByKey = new Map<string, QuestionOf<QuestionKind>>();
  const problems: ImportProblem[] = [];

  return {
    problems,
    listQuestions: () => [...questionsByKey.values()] as Question[],

    /** Records `question` once. Returns the user's answer, or else the first suggestion made. */
    askQuestion<Kind extends QuestionKind>(question: QuestionOf<Kind>): AnswerTypes[Kind] | null {
      const key = getQuestionKey(question);
      const recorded = questionsByKey.get(key) ?? {
        ...question,
        answer: answersByKey.get(key) ?? question.answer,
      };
      questionsByKey.set(key, recorded);
      // The key includes the kind, so the answer has the type of that kind.
      return recorded.answer as AnswerTypes[Kind] | null;
    },
  };
}

export type ImportReport = ReturnType<typeof createImportReport>;
