import { StyleSheet } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { useTarget } from '@/hooks/useTarget';

const SIZE = 64;

/** An account has no picture of its own, so the target species represents the user. */
export function Avatar() {
  return <Plate picture={PICTURES[useTarget().id]} width={SIZE} style={styles.disc} />;
}

const styles = StyleSheet.create({ disc: { height: SIZE, padding: 2, borderRadius: SIZE / 2 } });
