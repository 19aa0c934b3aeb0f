import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipChoice } from '@/components/ui/Chip';
import { PanelBody } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { SPECIES } from '@/data/species';
import { parseDate } from '@/domain/transfer/cells/parseDate';
import { useFormat } from '@/hooks/useFormat';
import { describeQuestion } from '@/hooks/useImport';
import type { Question } from '@/types/transfer';

import { getChosenSpeciesId, SpeciesSheet, type SpeciesQuestion } from './SpeciesSheet';

interface QuestionProps<Asked extends Question = Question> {
  question: Asked;
  onAnswer: (question: Question) => unknown;
}

/** Returns the label of each option, by option. */
function useOptionLabels(question: Question): Map<NonNullable<Question['answer']>, string> {
  const { t } = useTranslation();
  const format = useFormat();
  switch (question.kind) {
    case 'unit':
      return new Map(question.options.map((unit) => [unit, t(`transfer.unit.${unit}`)]));
    case 'water':
      return new Map(question.options.map((water) => [water, t(`common.water.${water}`)]));
    case 'dateOrder':
      return new Map(
        question.options.map((order) => {
          const date = parseDate(question.example, order);
          return [
            order,
            date ? format.dateAt(date.dayMs, 'UTC', 'withYear') : t('transfer.answer.notADate'),
          ];
        }),
      );
    case 'missingDate':
    case 'noFish':
      return new Map(question.options.map((option) => [option, t(`transfer.answer.${option}`)]));
    default: {
      const chosenId = getChosenSpeciesId(question);
      const options =
        chosenId && !question.options.includes(chosenId)
          ? [chosenId, ...question.options]
          : question.options;
      return new Map(
        options.map((option) => [
          option,
          option === 'as-written' || option === 'skip'
            ? t(`transfer.answer.${option}`)
            : format.name(SPECIES[option]),
        ]),
      );
    }
  }
}

function OtherSpeciesLink({ question, onAnswer }: QuestionProps<SpeciesQuestion>) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.inline}>
      <TextLink label={t('transfer.answer.otherSpecies')} onPress={() => setOpen(true)} />
      {isOpen && (
        <SpeciesSheet question={question} onAnswer={onAnswer} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

export function QuestionSection({ question, onAnswer }: QuestionProps) {
  const { t } = useTranslation();
  const labels = useOptionLabels(question);
  const text = describeQuestion(t, question);
  return (
    <PanelBody>
      {question.answer === null && (
        <View style={styles.inline}>
          <Tag tone="fair" icon="help-circle-outline" label={t('transfer.import.needsAnswer')} />
        </View>
      )}
      <Text variant="strong">{text}</Text>
      <ChipChoice
        label={text}
        options={[...labels.keys()]}
        labelOf={(option) => labels.get(option) ?? option}
        value={question.answer}
        // Every option is one of this question's, so the answer fits its kind.
        onChange={(answer) => onAnswer({ ...question, answer } as Question)}
      />
      {(question.kind === 'species' || question.kind === 'missingSpecies') && (
        <OtherSpeciesLink question={question} onAnswer={onAnswer} />
      )}
    </PanelBody>
  );
}

const styles = StyleSheet.create({ inline: { alignItems: 'flex-start' } });
