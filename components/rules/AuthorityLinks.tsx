import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/TextLink';
import { JURISDICTIONS } from '@/data/jurisdictions';
import type { JurisdictionId } from '@/types/jurisdiction';
import type { WaterMode } from '@/types/water';

interface AuthorityLinksProps {
  jurisdictionId: JurisdictionId;
  modes: readonly WaterMode[];
}

export function AuthorityLinks({ jurisdictionId, modes }: AuthorityLinksProps) {
  const { authorities } = JURISDICTIONS[jurisdictionId];
  const addresses = [...new Set(modes.flatMap((mode) => authorities[mode]))];
  if (addresses.length === 0) return null;
  return (
    <View style={styles.links}>
      {addresses.map((address) => (
        <TextLink
          key={address}
          label={address}
          icon="open-in-new"
          onPress={() => openURL(`https://${address}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, marginBottom: -12 },
});
