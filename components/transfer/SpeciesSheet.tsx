import { useTranslation } from 'react-i18next';

import { SpeciesList } from '@/components/species/SpeciesList';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { FishId } from '@/types/guideIds';
import type { Question } from '@/types/transfer';

export type SpeciesQuestion = Extract<
  Question,
  { kind: 'species' | 'unknownSpecies' | 'missingSpecies' }
>;

interface SpeciesSheetProps {
  question: SpeciesQuestion;
  onAnswer: (question: Question) => unknown;
  onClose: () => void;
}

export function getChosenSpeciesId({ answer }: SpeciesQuestion): FishId | null {
  return answer === 'as-written' || answer === 'skip' ? null : answer;
}

/** Answers a species question with any species of the guide. */
export function SpeciesSheet({ question, onAnswer, onClose }: SpeciesSheetProps) {
  const { t } = useTranslation();
  const chosenId = getChosenSpeciesId(question);
  function submitAnswer(answered: Question) {
    onClose();
    onAnswer(answered);
  }
  const footer = question.kind === 'unknownSpecies' && chosenId && (
    <Button
      variant="outlined"
      label={t('transfer.answer.as-written')}
      onPress={() => submitAnswer({ ...question, answer: 'as-written' })}
    />
  );
  return (
    <Sheet tall title={t('transfer.answer.otherSpecies')} footer={footer} onClose={onClose}>
      <SpeciesList
        chosen={chosenId ? [chosenId] : []}
        onChoose={(answer) => submitAnswer({ ...question, answer })}
      />
    </Sheet>
  );
}
