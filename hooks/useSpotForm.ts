import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseCoordinates, writeCoordinates } from '@/domain/spots/parseCoordinates';
import { resolveTideStation, type TideStationSelection } from '@/domain/spots/resolveTideStation';
import { saveSpot } from '@/services/saveSpot';
import type { Position } from '@/types/measures';
import type { Spot } from '@/types/records';
import { DEFAULT_WATER_OF_MODE, WATER_KINDS, type WaterKind } from '@/types/water';

import { useAction } from './useAction';
import { useFieldRules } from './useFieldRules';
import { useSetting } from './useSettings';
import { chooseSpot } from './useSpots';

interface SpotFormOptions {
  saved?: Spot;
  /** What a new spot is called until the angler types over it. */
  name?: string;
  /** The initial kind of water of a new spot. Defaults to lake or coast, by mode. */
  defaultWater?: WaterKind;
  /** Whether a new spot becomes the one that Home shows. Defaults to `true`. */
  showOnHome?: boolean;
  onSaved: (spotId: string) => void;
}

export function useSpotForm({
  saved,
  name = '',
  defaultWater,
  showOnHome = true,
  onSaved,
}: SpotFormOptions) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const mode = useSetting('mode');
  const savedPlace = saved ? writeCoordinates(saved) : '';

  const schema = z.object({
    name: rules.name,
    water: z.enum(WATER_KINDS),
    tideStation: z.custom<TideStationSelection>(),
    place: z.string().transform((typed, context) => {
      if (saved && typed === savedPlace) return { lat: saved.lat, lon: saved.lon };
      const parsed = parseCoordinates(typed);
      if ('position' in parsed) return parsed.position;
      context.addIssue(t(`spotForm.problem.${typed.trim() === '' ? 'empty' : parsed.problem}`));
      return z.NEVER;
    }),
  });
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: saved?.name ?? name,
      water: saved?.water ?? defaultWater ?? DEFAULT_WATER_OF_MODE[mode],
      tideStation: {
        choice: saved?.tideStation ?? { use: 'nearest' },
        chosenAt: saved ? { lat: saved.lat, lon: saved.lon } : null,
      },
      place: savedPlace,
    },
  });

  const save = useAction(async (phone, { place, ...fields }: z.output<typeof schema>) => {
    const tideStation = resolveTideStation(fields.tideStation, place);
    const id = await saveSpot(phone, { ...fields, ...place, tideStation }, saved);
    if (!saved && showOnHome) chooseSpot({ id, water: fields.water });
    onSaved(id);
  });
  return { form, submit: form.handleSubmit((values) => save.run(values)), isBusy: save.isBusy };
}

export type SpotForm = ReturnType<typeof useSpotForm>['form'];

/** The position in the form's coordinates field, or `null` while it is not valid. */
export function useFormPosition({ control }: SpotForm): Position | null {
  const parsed = parseCoordinates(useWatch({ control, name: 'place' }));
  return 'position' in parsed ? parsed.position : null;
}
