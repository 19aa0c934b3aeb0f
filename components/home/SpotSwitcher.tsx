import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ForecastStamp } from '@/components/forecast/ForecastStamp';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SpotSite } from '@/hooks/useOutlook';
import { chooseSpot, useChosenSpot, useSpots } from '@/hooks/useSpots';

/** The spot switcher, and the age of the forecast beside it. */
export function SpotSwitcher({ known }: { known?: SpotSite }) {
  const { t } = useTranslation();
  const spots = useSpots() ?? [];
  const spot = useChosenSpot() ?? null;
  const [isOpen, setOpen] = useState(false);
  const name = spot?.name ?? t('home.chooseSpot');
  if (spots.length === 0) return null;

  function addSpot() {
    setOpen(false);
    router.push('/spot/new');
  }
  return (
    <View style={styles.line}>
      <Tappable
        aria-label={t('home.spot', { name })}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Icon name="map-marker" size={16} tone="accent" />
        <Text variant="smallStrong">{name}</Text>
        <Icon name="chevron-down" size={16} tone="soft" />
      </Tappable>
      {known && <ForecastStamp known={known} />}
      {isOpen && (
        <ChoiceSheet
          label={t('home.chooseSpot')}
          options={spots}
          labelOf={(each) => each.name}
          detailOf={(each) => t(`common.water.${each.water}`)}
          value={spot}
          onChange={chooseSpot}
          footer={
            <Button
              variant="outlined"
              icon="plus"
              label={t('forecast.noSpot.add')}
              onPress={addSpot}
            />
          }
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: 2,
  },
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    marginLeft: -2,
    marginVertical: -13,
    paddingVertical: 13,
  },
});
