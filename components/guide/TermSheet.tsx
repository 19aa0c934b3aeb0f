import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/ui/Screen';
import { SheetFrame } from '@/components/ui/Sheet';
import { TextLink } from '@/components/ui/TextLink';
import { TERMS } from '@/data/guide/terms';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { TermId } from '@/types/guideIds';

import { replaceWithEntry } from './openEntry';
import { Prose } from './Prose';

/** The content of a transparent modal route. Its links replace the route, so sheets never stack. */
export function TermSheet({ id }: { id: TermId }) {
  const title = useFormat().name(TERMS[id]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}

      style={styles.dialog}
    >
      <SheetFrame title={title} onClose={goBack}>
        <TermDefinition id={id} />
      </SheetFrame>
    </View>
  );
}

function TermDefinition({ id }: { id: TermId }) {
  const { t } = useTranslation();
  return (
    <>
      <Prose onOpenEntry={replaceWithEntry}>{useGuideText('term')[id]}</Prose>
      <View style={styles.link}>
        <TextLink
          label={t('guide.glossary.open')}
          onPress={() => router.replace('/guide/glossary')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1 }, link: { alignItems: 'flex-start' } });
