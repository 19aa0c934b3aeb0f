import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LURE_KEY } from '@/data/guide/lureKey';
import type { KeyAnswer } from '@/types/lureKey';

import { CardGrid } from './CardGrid';
import { LureCard } from './LureCard';
import { LureMatch } from './LureMatch';

/** The identification key: a decision tree of picture questions whose leaves list lures. */
export function LureKey() {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<readonly KeyAnswer[]>([]);
  const step = answers.at(-1)?.next ?? LURE_KEY;
  const truncateAnswers = (count: number) => setAnswers(answers.slice(0, count));

  return (
    // Changing `key` remounts the screen, which resets its scroll position.
    <Screen
      key={answers.length}
      title={t('lures.key.title')}
      onBack={answers.length > 0 ? () => truncateAnswers(answers.length - 1) : goBack}
    >
      {answers.length > 0 && (
        <ChipRow>
          {answers.map(({ id }, index) => (
            <Chip
              key={id}
              kind="toggle"
              chosen
              label={t(`lures.key.answers.${id}`)}
              onPress={() => truncateAnswers(index)}
            />
          ))}
        </ChipRow>
      )}
      {'asks' in step ? (
        <>
          <Text variant="label" tone="soft">
            {t('lures.key.question', { number: answers.length + 1 })}
          </Text>
          <Text variant="title" role="heading" aria-level={2}>
            {t(`lures.key.asks.${step.asks}`)}
          </Text>
          <CardGrid>
            {step.answers.map((answer) => (
              <LureCard
                key={answer.id}
                pictureId={answer.picture}
                title={t(`lures.key.answers.${answer.id}`)}
                onPress={() => setAnswers([...answers, answer])}
              />
            ))}
          </CardGrid>
        </>
      ) : (
        <>
          <Text variant="title" role="heading" aria-level={2}>
            {t('lures.key.found', { count: step.lures.length })}
          </Text>
          <Text tone="soft">{t('lures.key.compare')}</Text>
          {step.lures.map((id) => (
            <LureMatch key={id} id={id} />
          ))}
          <Button
            variant="outlined"
            label={t('lures.key.again')}
            onPress={() => truncateAnswers(0)}
          />
        </>
      )}
    </Screen>
  );
}
