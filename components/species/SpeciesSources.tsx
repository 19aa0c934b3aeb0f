import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { evidenceFor } from '@/domain/bite/evidenceFor';
import type { Species } from '@/types/species';

/** Which of a species' values are published, and which are estimates. */
export function SpeciesSources({ species }: { species: Species }) {
  const { t } = useTranslation();
  return (
    <Panel label={t('species.sources.heading')}>
      {evidenceFor(species).map(({ value, basis, sources }) => (
        <PanelBody key={value} style={styles.evidence}>
          <View style={styles.line}>
            <Text variant="smallStrong">{t(`species.sources.value.${value}`)}</Text>
            <Tag
              tone={basis === 'published' ? 'accent' : 'soft'}
              label={t(`species.sources.${basis}`)}
            />
          </View>
          {sources.map(({ citation }) => (
            <Text key={citation} variant="caption" tone="soft">
              {basis === 'published' ? citation : t('species.sources.informedBy', { citation })}
            </Text>
          ))}
        </PanelBody>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: 4, paddingVertical: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
