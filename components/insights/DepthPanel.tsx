import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import type { DepthProfile } from '@/domain/insights/buildDepthProfiles';
import { useFormat, type Format } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { FishId } from '@/types/guideIds';
import type { Season } from '@/types/measures';
import { dotted } from '@/utils/dotted';

import { ChartLegend } from './ChartLegend';
import { DepthChart } from './DepthChart';

function describeProfile(
  t: TFunction,
  format: Format,
  species: string,
  { band, points, season }: DepthProfile,
): string {
  const [dawn, noon, dusk] = [0, 0.5, 1].map((share) => {
    const sample = band.find(({ dayFraction }) => dayFraction === share);
    return sample && format.measure('depthM', sample.depthM);
  });
  const depthsM = points.map(({ depthM }) => depthM);
  return [
    band.length > 0 &&
      t('insights.depth.spokenBand', {
        species,
        season: t(`common.season.${season}`),
        dawn,
        noon,
        dusk,
      }),
    points.length > 0 &&
      t('insights.depth.spokenCatches', {
        count: points.length,
        depth: format.measure('depthM', [Math.min(...depthsM), Math.max(...depthsM)]),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function DepthPanel({
  speciesId,
  profiles,
}: {
  speciesId: FishId;
  profiles: readonly DepthProfile[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [selectedSeason, setSelectedSeason] = useState<Season | null>(null);
  const [latestProfile] = [...profiles].sort((a, b) => b.daylight[0] - a.daylight[0]);
  const profile = profiles.find(({ season }) => season === selectedSeason) ?? latestProfile;
  if (!profile) return null;

  const speciesName = format.name(SPECIES[speciesId]);
  const formatSeason = (season: Season) => t(`common.season.${season}`);
  const seasonPicker = (
    <Picker
      look="tag"
      label={t('insights.depth.season')}
      options={profiles.map(({ season }) => season)}
      labelOf={formatSeason}
      value={profile.season}
      onChange={setSelectedSeason}
    />
  );
  return (
    <Panel
      label={t('insights.depth.title')}
      action={profiles.length > 1 ? seasonPicker : formatSeason(profile.season)}
    >
      <PanelBody style={styles.body}>
        <DepthChart
          profile={profile}
          summary={
            describeProfile(t, format, speciesName, profile) || t('insights.depth.noCatches')
          }
        />
        <ChartLegend
          items={[
            {
              label: dotted(
                t('insights.depth.band'),
                speciesName,
                t(`common.water.${profile.water}`),
              ),
              swatch: styles.bandSwatch,
            },
            { label: t('insights.depth.catches'), swatch: styles.pointSwatch },
          ]}
        />
        {profile.points.length + profile.afterDarkCount === 0 && (
          <Text variant="small">{t('insights.depth.noCatches')}</Text>
        )}
        <Text variant="caption" tone="soft">
          {t('advice.caveat')}
          {profile.afterDarkCount > 0 &&
            ` ${t('insights.depth.afterDark', { count: profile.afterDarkCount })}`}
        </Text>
      </PanelBody>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { gap: 6 },
  bandSwatch: { width: 14, height: 3, backgroundColor: palette.accent },
  pointSwatch: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.text },
}));
