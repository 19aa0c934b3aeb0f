import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ForecastStamp } from '@/components/forecast/ForecastStamp';
import { WindowSummary } from '@/components/forecast/WindowSummary';
import { wordNextWindow } from '@/components/forecast/wordNextWindow';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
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
        <WindowSummary
          headline={headline}
          detail={detail}
          hasWindow={next.state !== 'none'}
          score={score}
          bandLabel={t('home.bandNow', { band: t(`forecast.band.${band}`) })}
        />
        <ForecastStamp known={outlook} />
      </PanelBody>
    </Panel>
  );
}

const styles = StyleSheet.create({ body: { gap: 0 } });
