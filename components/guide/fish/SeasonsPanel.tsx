import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { FISH_GUIDES } from '@/data/guide/fish';
import { useFormat } from '@/hooks/useFormat';
import type { SpeciesConditions } from '@/hooks/useSpeciesConditions';
import type { FishText } from '@/types/fishGuide';
import { SEASONS } from '@/types/measures';
import type { Species } from '@/types/species';
import type { WaterKind } from '@/types/water';
import { dotted } from '@/utils/dotted';

import { Prose } from '../Prose';
import { SeasonDepthChart } from './SeasonDepthChart';

interface SeasonsPanelProps {
  species: Species;
  conditions: SpeciesConditions | null;
  text: FishText['seasons'];
}

/** Depth and structure by season, initially for the water kind of the selected spot. */
export function SeasonsPanel({ species, conditions, text }: SeasonsPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedWater, setSelectedWater] = useState<WaterKind>();
  const water = selectedWater ?? conditions?.water ?? species.waters[0];
  const haunts = FISH_GUIDES[species.id].haunts[water];
  if (!haunts) throw new Error(`Fish "${species.id}" has no haunts for water "${water}".`);

  const waterPicker = (
    <Picker
      look="tag"
      label={t('guide.browse.water')}
      options={species.waters}
      labelOf={(option) => t(`common.water.${option}`)}
      value={water}
      onChange={(option) => setSelectedWater(option)}
    />
  );
  return (
    <Panel
      label={t('guide.find.seasons')}
      action={species.waters.length > 1 ? waterPicker : t(`common.water.${water}`)}
    >
      <PanelBody>
        <SeasonDepthChart haunts={haunts} currentSeason={conditions?.season} />
        <Text variant="caption" tone="soft">
          {t('guide.find.depthNote')}
        </Text>
      </PanelBody>
      {SEASONS.map((season) => (
        <PanelBody key={season} style={styles.season}>
          <View style={styles.heading}>
            <Text variant="strong">
              {dotted(
                t(`common.season.${season}`),
                format.measure('depthM', haunts[season].depthM),
              )}
            </Text>
            {season === conditions?.season && <Tag label={t('common.now')} />}
          </View>
          <Text variant="smallStrong" tone="soft">
            {dotted(...haunts[season].structures.map((structure) => t(`structures.${structure}`)))}
          </Text>
          <Prose>{text[season]}</Prose>
        </PanelBody>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  season: { gap: 4 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
});
