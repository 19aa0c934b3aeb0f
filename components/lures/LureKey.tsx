import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LURE_KEY } from '@/data/guide/lureKey';
import { resolveKeyAnswers } from '@/domain/lures/resolveKeyAnswers';
import type { KeyAnswer } from '@/types/lureKey';

import { CardGrid } from './CardGrid';
import { LureCard } from './LureCard';
import { LureMatch } from './LureMatch';

function getKeyHref(answers: readonly KeyAnswer[]) {
  const params = { answers: answers.map(({ id }) => id).join(',') };
  return { pathname: '/guide/lure-key', params } as const;
}

/** One step of the identification key. Each step is a screen, so system Back undoes one answer. */
export function LureKey({ answerIds }: { answerIds: readonly string[] }) {
  const { t } = useTranslation();
  const answers = resolveKeyAnswers(LURE_KEY, answerIds);
  const step = answers.at(-1)?.next ?? LURE_KEY;

  function returnToQuestion(questionIndex: number) {
    // A step that was opened from a link has no earlier steps in the stack.
    if (router.canDismiss()) router.dismiss(answers.length - questionIndex);
    else router.replace(getKeyHref(answers.slice(0, questionIndex)));
  }

  return (
    <Screen title={t('lures.key.title')}>
      {answers.length > 0 && (
        <ChipRow>
          {answers.map(({ id }, index) => (
            <Chip
              key={id}
              kind="toggle"
              chosen
              label={t(`lures.key.answers.${id}`)}
              onPress={() => returnToQuestion(index)}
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
                onPress={() => router.push(getKeyHref([...answers, answer]))}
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
            onPress={() => returnToQuestion(0)}
          />
        </>
      )}
    </Screen>
  );
}
