import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { SPECIES } from '@/data/species';
import { useFormat } from '@/hooks/useFormat';
import type { Question, QuestionOf } from '@/types/transfer';

import { getChosenSpeciesId, SpeciesSheet } from './SpeciesSheet';

interface UnknownSpeciesRowProps {
  question: QuestionOf<'unknownSpecies'>;
  onAnswer: (question: Question) => unknown;
}

export function UnknownSpeciesRow({ question, onAnswer }: UnknownSpeciesRowProps) {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const speciesId = getChosenSpeciesId(question);
  return (
    <>
      <Row
        title={question.subject}
        trailing={speciesId && format.name(SPECIES[speciesId])}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SpeciesSheet question={question} onAnswer={onAnswer} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
