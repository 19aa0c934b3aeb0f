import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { TERMS } from '@/data/guide/terms';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { Term } from '@/types/term';

import { Prose } from './Prose';

const ALL_TERMS = Object.values(TERMS);
const TOPICS = [...new Set(ALL_TERMS.map(({ topic }) => topic))];

/** Every term with its definition, in one panel for each topic. */
export function Glossary() {
  const { t } = useTranslation();
  const format = useFormat();
  const definitions = useGuideText('term');
  const collator = new Intl.Collator(format.language);

  function renderTopic({ item: topic }: { item: Term['topic'] }) {
    const terms = ALL_TERMS.filter((term) => term.topic === topic).sort((a, b) =>
      collator.compare(format.name(a), format.name(b)),
    );
    return (
      <Panel label={t(`guide.glossary.topic.${topic}`)} style={styles.topic}>
        {terms.map((term) => (
          <PanelBody key={term.id} style={styles.term}>
            <Text variant="strong">{format.name(term)}</Text>
            <Prose tone="soft">{definitions[term.id]}</Prose>
          </PanelBody>
        ))}
      </Panel>
    );
  }

  return (
    <FlashList
      data={TOPICS}
      renderItem={renderTopic}
      keyExtractor={(topic) => topic}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  topic: { marginBottom: GAP },
  term: { gap: 2, paddingVertical: GAP },
});
