import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BandMark } from '@/components/forecast/BandMark';
import { ForecastStamp } from '@/components/forecast/ForecastStamp';
import { wordNextWindow } from '@/components/forecast/wordNextWindow';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { bandOf, scoreAt } from '@/domain/bite/score';
import { nextWindow } from '@/domain/bite/timeline';
import { useFormat } from '@/hooks/useFormat';
import type { SpotOutlook } from '@/hooks/useOutlook';

export function SessionScore({ outlook }: { outlook: SpotOutlook }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { site, own, windowed, now } = outlook;
  if (!own) return <Notice>{t('forecast.noModel.title')}</Notice>;

  const next = nextWindow(windowed.timeline, now);
  const { headline, detail } = wordNextWindow(t, format, next, site, now);
  const score = scoreAt(site, own.model, now);
  const band = bandOf(score);
  return (
    <Panel label={t(windowed.isGeneral ? 'home.generalWindow' : 'home.nextWindow')}>
      <PanelBody style={styles.body}>
        <View style={styles.window}>
          <Text variant="title" tone={next.state === 'none' ? 'text' : 'accent'}>
            {headline}
          </Text>
          <Text variant="small">{detail}</Text>
          <ForecastStamp known={outlook} />
        </View>
        <View style={styles.score}>
          <Text
            variant="display"
            role="heading"
            aria-level={3}
            aria-label={t('home.score', { score })}
          >
            {score}
          </Text>
          <BandMark band={band} label={t('home.bandNow', { band: t(`forecast.band.${band}`) })} />
        </View>
      </PanelBody>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  window: { flexGrow: 1, flexBasis: 150, gap: 2 },
  score: { alignItems: 'flex-end' },
});
