import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { GAP } from '@/constants/theme';

import { Prose } from './Prose';

export function FieldMarks({ marks }: { marks: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <Panel label={t('guide.fieldMarks')}>
      <PanelBody>
        {marks.map((mark) => (
          <View key={mark} style={styles.mark}>
            <Icon name="check" size={20} tone="accent" />
            <Prose>{mark}</Prose>
          </View>
        ))}
      </PanelBody>
    </Panel>
  );
}

const styles = StyleSheet.create({ mark: { flexDirection: 'row', gap: GAP } });
