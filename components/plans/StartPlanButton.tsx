import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SPECIES } from '@/data/species';
import { isInRegion } from '@/domain/planning/regions';
import { useDestination } from '@/hooks/useDestination';
import { useFormat } from '@/hooks/useFormat';
import { useStartSession } from '@/hooks/useSession';
import { useSpots } from '@/hooks/useSpots';
import type { FishId } from '@/types/guideIds';
import type { Plan } from '@/types/records';

import { NewSpotForm } from './NewSpotForm';

/** Starts a session from `plan`. It first asks for the target or the spot if the plan leaves it open. */
export function StartPlanButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { region, spot } = useDestination(plan.destination);
  const spots = useSpots() ?? [];
  const sessionStart = useStartSession();
  const [step, setStep] = useState<'choose' | 'pin' | null>(null);
  const [selectedId, setSelectedId] = useState<FishId>();
  const { speciesIds, notes } = plan;
  const targetSpeciesId = speciesIds.find((id) => id === selectedId) ?? speciesIds[0];
  const label = t('home.startSession');

  function startSession(spotId: string | null) {
    setStep(null);
    return sessionStart.run({ spotId, targetSpeciesId, notes });
  }
  const startAtDestination = () => startSession(spot?.id ?? null);
  const needsChoice = region !== null || speciesIds.length > 1;

  return (
    <>
      <Button
        icon="play-circle-outline"
        label={label}
        busy={sessionStart.isBusy}
        onPress={needsChoice ? () => setStep('choose') : startAtDestination}
      />
      {step && (
        <Sheet tall={step === 'pin'} title={label} onClose={() => setStep(null)}>
          {step === 'pin' && <NewSpotForm region={region ?? undefined} onSaved={startSession} />}
          {step === 'choose' && speciesIds.length > 1 && (
            <ChipChoice
              label={t('species.chooseTarget')}
              options={speciesIds}
              labelOf={(id) => format.name(SPECIES[id])}
              value={targetSpeciesId}
              onChange={setSelectedId}
            />
          )}
          {step === 'choose' && (
            <Panel label={t('planning.start.where')}>
              {spots
                .filter(
                  (candidate) => candidate === spot || (region && isInRegion(candidate, region)),
                )
                .map(({ id, name }) => (
                  <Row
                    key={id}
                    icon="map-marker-outline"
                    title={name}
                    onPress={() => startSession(id)}
                  />
                ))}
              <Row
                icon="map-marker-plus-outline"
                title={t('planning.start.newSpot')}
                onPress={() => setStep('pin')}
              />
              {!spot && (
                <Row
                  icon="map-marker-off-outline"
                  title={t('planning.start.noSpot')}
                  detail={t('planning.start.noSpotExplained')}
                  onPress={() => startSession(null)}
                />
              )}
            </Panel>
          )}
        </Sheet>
      )}
    </>
  );
}
