import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Greyed } from '@/components/forecast/Greyed';
import { Panel } from '@/components/ui/Panel';

import type { StartPanelProps } from './StartPanel';

// StartPanel imports the data of every fish, lure and rig, which must not delay Home's first frame.
const StartPanel = lazy(async () => ({ default: (await import('./StartPanel')).StartPanel }));

/** The starting depth, structure, lure or bait, and retrieve for the target and spot of `outlook`. */
export function StartHere({ outlook }: StartPanelProps) {
  const { t } = useTranslation();
  const placeholder = (
    <Panel label={t('advice.title')}>
      <View style={styles.placeholder} />
    </Panel>
  );
  return (
    <Greyed when={outlook.isStale}>
      <Suspense fallback={placeholder}>
        <StartPanel outlook={outlook} />
      </Suspense>
    </Greyed>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 190 } });
