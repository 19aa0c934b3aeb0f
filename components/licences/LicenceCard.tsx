import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { PANEL_PADDING } from '@/constants/theme';
import type { Licence } from '@/types/records';
import { dotted } from '@/utils/dotted';

import { LicenceValidity } from './LicenceValidity';

/** A section of a panel. One tap opens the PDF. */
export function LicenceCard({ licence }: { licence: Licence }) {
  const { t } = useTranslation();
  const { id, title, jurisdictionId, region } = licence;
  const area = dotted(region, jurisdictionId && t(`planning.jurisdiction.${jurisdictionId}.name`));
  return (
    <Tappable
      onPress={() => router.push({ pathname: '/licences/[id]', params: { id } })}
      style={styles.card}
    >
      <Row
        icon="card-account-details-outline"
        title={title}
        detail={area === '' ? undefined : area}
        trailing={<Icon name="chevron-right" size={20} tone="soft" />}
      />
      <View style={styles.validity}>
        <LicenceValidity licence={licence} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 3, paddingBottom: 12 },
  validity: { paddingHorizontal: PANEL_PADDING },
});
