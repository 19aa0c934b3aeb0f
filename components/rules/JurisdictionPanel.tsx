import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { JURISDICTIONS } from '@/data/jurisdictions';
import { listClosedSeasons } from '@/domain/rules/closedSeasons';
import { useFormat } from '@/hooks/useFormat';
import type { ClosedSeason, JurisdictionId } from '@/types/jurisdiction';
import type { Species } from '@/types/species';
import { MODE_OF_WATER, type WaterKind } from '@/types/water';
import { dotted } from '@/utils/dotted';

import { AuthorityLinks } from './AuthorityLinks';
import { formatClosedSeason } from './formatClosedSeason';

interface JurisdictionPanelProps {
  jurisdictionId: JurisdictionId;
  species: readonly Species[];
  waters: readonly WaterKind[];
  /** Replaces the jurisdiction's name in the header. */
  action?: ReactNode;
}

/** The kind of permit, the usual closed seasons of `species`, and links to the authority. */
export function JurisdictionPanel({
  jurisdictionId,
  species,
  waters,
  action,
}: JurisdictionPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const modes = [...new Set(waters.map((water) => MODE_OF_WATER[water]))];
  const closures = species.flatMap((fish) =>
    listClosedSeasons(JURISDICTIONS[jurisdictionId], fish.id, waters).map((season) => ({
      fish,
      season,
    })),
  );
  const formatNote = (season: ClosedSeason) =>
    dotted(
      ...season.waters
        .filter((water) => waters.includes(water))
        .map((water) => t(`common.water.${water}`)),
      season.basis === 'model-estimated' && t('species.sources.model-estimated'),
    );

  return (
    <Panel
      label={t('planning.rules.heading')}
      action={action ?? t(`planning.jurisdiction.${jurisdictionId}.name`)}
    >
      {modes.map((mode) => (
        <FactRow
          key={mode}
          label={t(`planning.rules.permit.${mode}`)}
          value={t(`planning.jurisdiction.${jurisdictionId}.${mode}.permit`)}
          note={t(`planning.jurisdiction.${jurisdictionId}.${mode}.note`)}
        />
      ))}
      {closures.map(({ fish, season }, index) => (
        <FactRow
          key={index}
          label={format.name(fish)}
          value={formatClosedSeason(t, format, season)}
          note={formatNote(season)}
        />
      ))}
      {closures.length === 0 && (
        <FactRow label={t('planning.rules.season')} value={t('planning.rules.noClosedSeason')} />
      )}
      <PanelBody style={styles.footer}>
        <Text variant="small" tone="soft">
          {t('planning.rules.disclaimer')}
        </Text>
        <AuthorityLinks jurisdictionId={jurisdictionId} modes={modes} />
      </PanelBody>
    </Panel>
  );
}

const styles = StyleSheet.create({ footer: { gap: 0 } });
