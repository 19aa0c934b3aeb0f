import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_TRACK_COUNT } from '@/hooks/useCatchMap';
import { useFormat } from '@/hooks/useFormat';
import type { DepthBand } from '@/types/map';

import { DepthSwatch } from './DepthSwatch';
import { CatchSymbol, PinSymbol } from './markers';

const OVERVIEW_DEPTH_CELL_KM = 9;

export interface LayerVisibility {
  depth: boolean;
  spots: boolean;
  tracks: boolean;
}

interface LegendSheetProps {
  depthBands: DepthBand[];
  visibility: LayerVisibility;
  onChange: (visibility: LayerVisibility) => void;
  onClose: () => void;
}

export function LegendSheet({ depthBands, visibility, onChange, onClose }: LegendSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const renderSymbol = (symbol: ReactNode) => (
    <View aria-hidden style={styles.symbol}>
      {symbol}
    </View>
  );
  const getSwitchProps = (layer: keyof LayerVisibility) => ({
    role: 'switch' as const,
    chosen: visibility[layer],
    onPress: () => onChange({ ...visibility, [layer]: !visibility[layer] }),
  });

  function formatBand({ fromM }: DepthBand, next: DepthBand | undefined): string {
    if (next) return format.measure('depthM', [fromM, next.fromM]);
    return t('map.legend.deeperThan', { depth: format.measure('depthM', fromM) });
  }

  return (
    <Sheet title={t('map.legend.title')} onClose={onClose}>
      <Panel>
        <Row leading={renderSymbol(<CatchSymbol catchCount={1} />)} title={t('map.legend.catch')} />
        <Row
          leading={renderSymbol(<CatchSymbol catchCount={12} />)}
          title={t('map.legend.cluster')}
          detail={t('map.legend.clusterDetail')}
        />
        <ChoiceRow
          leading={renderSymbol(<PinSymbol tone="fair" height={28} />)}
          title={t('map.legend.showSpots')}
          {...getSwitchProps('spots')}
        />
        <ChoiceRow
          leading={renderSymbol(<Icon name="vector-polyline" tone="good" />)}
          title={t('map.legend.showTracks')}
          detail={t('map.legend.tracksDetail', { limit: MAX_TRACK_COUNT })}
          {...getSwitchProps('tracks')}
        />
        <ChoiceRow
          leading={renderSymbol(<Icon name="waves" tone="good" />)}
          title={t('map.legend.showDepth')}
          {...getSwitchProps('depth')}
        />
      </Panel>
      <Panel label={t('map.legend.depth')} action={t('map.legend.notForNavigation')}>
        <PanelBody>
          {depthBands.length === 0 && <Notice>{t('map.legend.noLegend')}</Notice>}
          <View style={styles.bands}>
            {depthBands.map((band, index) => (
              <DepthKey
                key={band.fromM}
                color={band.color}
                label={formatBand(band, depthBands[index + 1])}
              />
            ))}
            <DepthKey label={t('map.legend.unknownDepth')} />
          </View>
          <Text variant="small" tone="soft">
            {t('map.legend.overviewResolution', {
              cellSize: format.measure('distanceKm', OVERVIEW_DEPTH_CELL_KM),
            })}
          </Text>
        </PanelBody>
      </Panel>
    </Sheet>
  );
}

function DepthKey({ color, label }: { color?: string; label: string }) {
  return (
    <View style={styles.key}>
      <DepthSwatch color={color} style={styles.swatch} />
      <Text variant="small">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { width: 36, alignItems: 'center' },
  bands: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, columnGap: 8 },
  key: { minWidth: '45%', maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 28, height: 18, borderRadius: 3, overflow: 'hidden' },
});
