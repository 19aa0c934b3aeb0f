import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useFormat } from '@/hooks/useFormat';
import type { SpotSite } from '@/hooks/useOutlook';

export function TideStationPanel({ known: { spot, forecast } }: { known: SpotSite }) {
  const { t } = useTranslation();
  const format = useFormat();
  const station = forecast?.tide?.station;
  const change = () => router.push({ pathname: '/spot/[id]', params: { id: spot.id } });
  return (
    <Panel
      label={t('why.tide.heading')}
      action={<TextLink label={t('why.tide.change')} onPress={change} />}
    >
      {station && (
        <Row
          icon="waves"
          title={station.name}
          detail={t('why.tide.station', {
            distance: format.measure('distanceKm', station.distanceKm),
            datum: station.datum,
          })}
        />
      )}
      <PanelBody>
        <Text variant="small" tone="soft">
          {station ? t('why.tide.limits') : t(`why.tide.gap.${forecast?.tideGap ?? 'not-fetched'}`)}
        </Text>
      </PanelBody>
    </Panel>
  );
}
