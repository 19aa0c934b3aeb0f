import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loading } from '@/components/ui/Loading';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useJurisdiction } from '@/hooks/useJurisdiction';
import { useChosenSpot } from '@/hooks/useSpots';
import { JURISDICTION_IDS, type JurisdictionId } from '@/types/jurisdiction';
import type { Species } from '@/types/species';

import { JurisdictionPanel } from './JurisdictionPanel';
import { JurisdictionPicker } from './JurisdictionPicker';

/**
 * Permits and usual closed seasons for `species`. It starts with the route's `jurisdictionId`
 * parameter, or else in the country of the chosen spot.
 */
export function PermitPanel({ species }: { species: Species }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ jurisdictionId?: string }>();
  const spotJurisdictionId = useJurisdiction(useChosenSpot());
  const [selectedId, setSelectedId] = useState<JurisdictionId | null | undefined>(
    JURISDICTION_IDS.find((id) => id === params.jurisdictionId),
  );
  const jurisdictionId = selectedId === undefined ? spotJurisdictionId : selectedId;
  if (jurisdictionId === undefined) return <Loading />;

  const picker = <JurisdictionPicker look="tag" value={jurisdictionId} onChange={setSelectedId} />;
  if (jurisdictionId === null) {
    return (
      <Panel label={t('planning.rules.heading')} action={picker}>
        <PanelBody>
          <Text tone="soft">{t('planning.rules.chooseCountry')}</Text>
        </PanelBody>
      </Panel>
    );
  }
  return (
    <JurisdictionPanel
      jurisdictionId={jurisdictionId}
      species={[species]}
      waters={species.waters}
      action={picker}
    />
  );
}
