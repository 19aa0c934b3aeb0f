import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { Screen } from '@/components/ui/Screen';

const STEPS = ['mode', 'spot', 'target', 'account'] as const;

interface StepPageProps {
  step: (typeof STEPS)[number];
  scroll?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** One question, a thin progress line and a pinned button. */
export function StepPage({ step, ...screen }: StepPageProps) {
  const { t } = useTranslation();
  const progress = (
    <View style={styles.progress}>
      <Meter share={(STEPS.indexOf(step) + 1) / STEPS.length} />
    </View>
  );
  return <Screen title={t(`onboarding.${step}.title`)} action={progress} {...screen} />;
}

const styles = StyleSheet.create({ progress: { width: 56 } });
