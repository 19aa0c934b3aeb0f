import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ForecastStamp } from '@/components/forecast/ForecastStamp';
import { Greyed } from '@/components/forecast/Greyed';
import { NoSpot } from '@/components/forecast/NoSpot';
import { openEntry } from '@/components/guide/openEntry';
import { SpotSwitcher } from '@/components/home/SpotSwitcher';
import { TargetTag } from '@/components/species/TargetTag';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import { useEcology } from '@/hooks/useEcology';
import { useFormat } from '@/hooks/useFormat';
import { useSite, type SpotSite } from '@/hooks/useOutlook';
import { useChosenSpot } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';
import type { FishId } from '@/types/guideIds';
import type { Species } from '@/types/species';

import { DietPanel } from './DietPanel';
import { FoodWebPanel } from './FoodWebPanel';
import { ForageCalendar } from './ForageCalendar';
import { SeasonShiftPanel } from './SeasonShiftPanel';
import { SpawningPanel } from './SpawningPanel';

const VIEWS = ['now', 'calendar', 'web'] as const;

/** Describes `speciesId`, or else the selected target, at the selected spot. */
export function EcologyScreen({ speciesId }: { speciesId?: FishId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const target = useTarget();
  const spot = useChosenSpot();
  const spotSite = useSite(spot);
  const species = speciesId ? SPECIES[speciesId] : target;
  return (
    <Screen
      title={t('insights.ecology.title')}
      subtitle={<SpotSwitcher />}
      badge={
        speciesId ? (
          <Tag
            label={format.name(species)}
            onPress={() => openEntry({ kind: 'fish', id: speciesId })}
          />
        ) : (
          <TargetTag place={spot} />
        )
      }
    >
      {spot === null && <NoSpot />}
      {spot !== null && !spotSite && <Loading />}
      {spotSite && <EcologyViews species={species} spotSite={spotSite} />}
    </Screen>
  );
}

function EcologyViews({ species, spotSite }: { species: Species; spotSite: SpotSite }) {
  const { t } = useTranslation();
  const speciesName = useFormat().name(species);
  const [view, setView] = useState<(typeof VIEWS)[number]>('now');
  const { ecology, water } = useEcology(species.id, spotSite);
  const { spot, isStale } = spotSite;
  return (
    <>
      <ForecastStamp known={spotSite} />
      <Segments
        label={t('insights.ecology.views')}
        options={VIEWS}
        labelOf={(option) => t(`insights.ecology.view.${option}`)}
        value={view}
        onChange={setView}
      />
      {!ecology.isCoveredByGuide && <Notice>{t('insights.ecology.outsideGuide')}</Notice>}
      {!ecology.isLocal && view !== 'calendar' && (
        <Notice kind="caution">
          {t('insights.ecology.notLocal', { species: speciesName, spot: spot.name })}
        </Notice>
      )}
      {view === 'now' && (
        <>
          <DietPanel speciesId={species.id} diet={ecology.diet} />
          <SpawningPanel speciesId={species.id} status={ecology.spawning} />
        </>
      )}
      {view === 'calendar' && (
        <>
          <Greyed when={isStale}>
            <SeasonShiftPanel spot={spot} water={water} ecology={ecology} />
          </Greyed>
          <ForageCalendar
            rows={ecology.calendarRows}
            today={ecology.today}
            speciesName={speciesName}
          />
        </>
      )}
      {view === 'web' && <FoodWebPanel speciesId={species.id} levels={ecology.foodWeb} />}
      <Text variant="small" tone="soft">
        {t('insights.ecology.estimate')}
      </Text>
    </>
  );
}
