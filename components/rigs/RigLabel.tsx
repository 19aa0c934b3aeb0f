import { StyleSheet, View } from 'react-native';

import { openEntry } from '@/components/guide/openEntry';
import { INK } from '@/components/sketch/shapes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TOUCH } from '@/constants/theme';

import type { LabelWords } from './describeCallout';
import { BADGE } from './layoutRig';

/** A word joiner keeps a range from breaking at its dash in the narrow column. */
const unbroken = (text: string) => text.replaceAll('–', '–\u2060');
const leadsOn = (name: string) => `${name}\u00a0›`;

export function NumberBadge({ number }: { number: number }) {
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" tone="paper">
        {number}
      </Text>
    </View>
  );
}

export function RigLabel({
  number,
  words: { title, notes, link },
}: {
  number: number;
  words: LabelWords;
}) {
  const content = (
    <>
      <NumberBadge number={number} />
      <View style={styles.words}>
        <Text variant="smallStrong" tone="ink">
          {link && !link.name ? leadsOn(title) : unbroken(title)}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" tone="ink">
            {unbroken(note)}
          </Text>
        ))}
        {link?.name !== undefined && (
          <Text variant="captionStrong" tone="ink">
            {leadsOn(link.name)}
          </Text>
        )}
      </View>
    </>
  );
  return link ? (
    <Tappable role="link" onPress={() => openEntry(link.to)} style={styles.label}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    paddingRight: 6,
  },
  badge: {
    minWidth: BADGE,
    minHeight: BADGE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    borderRadius: BADGE,
    backgroundColor: INK,
  },
  words: { flex: 1, paddingTop: 2 },
});
