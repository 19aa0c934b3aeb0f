import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loading } from '@/components/ui/Loading';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useDefaultJurisdiction } from '@/hooks/useDefaultJurisdiction';
import type { JurisdictionId } from '@/types/jurisdiction';
import type { Species } from '@/types/species';

import { JurisdictionPanel } from './JurisdictionPanel';
import { JurisdictionPicker } from './JurisdictionPicker';

/** Permits and usual closed seasons for `species`, with a choice of country. */
export function PermitPanel({ species }: { species: Species }) {
  const { t } = useTranslation();
  const defaultJurisdictionId = useDefaultJurisdiction();
  const [selectedId, setSelectedId] = useState<JurisdictionId | null>();
  const jurisdictionId = selectedId === undefined ? defaultJurisdictionId : selectedId;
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
