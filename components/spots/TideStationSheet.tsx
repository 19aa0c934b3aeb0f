import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInOffer } from '@/components/account/SignInOffer';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { NearbyStation } from '@/domain/api/forecast';
import { useFormat, type Format } from '@/hooks/useFormat';
import { useTideStations } from '@/hooks/useTideStations';
import type { Position } from '@/types/measures';
import type { TideStationChoice } from '@/types/records';
import { dotted } from '@/utils/dotted';

export function formatStationDetail(
  t: TFunction,
  format: Format,
  { distanceKm, datum }: NearbyStation,
): string {
  return t('why.tide.station', { distance: format.measure('distanceKm', distanceKm), datum });
}

interface TideStationSheetProps {
  position: Position;
  choice: TideStationChoice;
  onChoose: (choice: TideStationChoice) => void;
  onClose: () => void;
}

export function TideStationSheet({ position, choice, onChoose, onClose }: TideStationSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { stations, isLoading, hasFailed, retry } = useTideStations(position);

  function renderStation(station: NearbyStation) {
    const { id, name, distanceKm, rangeM } = station;
    if (station.tooSmall) {
      const detail = dotted(format.measure('distanceKm', distanceKm), t('spotForm.tide.tooSmall'));
      return <Row key={id} tone="soft" title={name} detail={detail} />;
    }
    const range = t('spotForm.tide.range', { range: format.measure('heightM', rangeM) });
    return (
      <ChoiceRow
        key={id}
        title={name}
        detail={`${formatStationDetail(t, format, station)}\n${range}`}
        chosen={choice.use === 'station' && choice.id === id}
        onPress={() => onChoose({ use: 'station', id })}
      />
    );
  }

  return (
    <Sheet title={t('spotForm.tide.label')} onClose={onClose}>
      <SignInOffer message={t('spotForm.tide.signIn')} />
      {stations && (
        <Notice>
          {t(stations.length > 0 ? 'spotForm.tide.advice' : 'spotForm.tide.noStations')}
        </Notice>
      )}
      <View role="radiogroup" aria-label={t('spotForm.tide.label')}>
        <Panel>
          {(['nearest', 'none'] as const).map((use) => (
            <ChoiceRow
              key={use}
              title={t(`spotForm.tide.${use}`)}
              detail={t(`spotForm.tide.${use}Detail`)}
              chosen={choice.use === use}
              onPress={() => onChoose({ use })}
            />
          ))}
          {stations?.map(renderStation)}
        </Panel>
      </View>
      {isLoading && <Loading />}
      {hasFailed && (
        <Notice icon="cloud-off-outline" action={{ label: t('common.tryAgain'), onPress: retry }}>
          {t('spotForm.tide.failed')}
        </Notice>
      )}
    </Sheet>
  );
}
