import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cup } from '@/components/awards/Cup';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { SpeciesSources } from '@/components/species/SpeciesSources';
import { Cell, Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { FISH_GUIDES } from '@/data/guide/fish';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import { LANGUAGE_NAMES, LANGUAGES } from '@/types/language';
import { CUP_TIERS, type Species } from '@/types/species';

import { FieldMarks } from '../FieldMarks';
import { Prose } from '../Prose';
import { LookAlike } from './LookAlike';

export function KnowView({ species }: { species: Species }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, usualCm, maxCm, cupsCm, names } = species;
  const { lookAlikes } = FISH_GUIDES[id];
  const text = useGuideText('fish')[id];
  return (
    <>
      <Prose>{text.summary}</Prose>
      <FieldMarks marks={text.fieldMarks} />
      {lookAlikes.length > 0 && (
        <Panel label={t('guide.know.lookAlikes')}>
          {lookAlikes.map((lookAlikeId) => (
            <LookAlike
              key={lookAlikeId}
              fishId={id}
              lookAlikeId={lookAlikeId}
              difference={text.lookAlikes[lookAlikeId] ?? ''}
            />
          ))}
        </Panel>
      )}
      <WhenIdle>
        <Panel label={t('guide.know.size')}>
          <Cells>
            <ReadingCell
              across={2}
              label={t('guide.know.usualLength')}
              value={format.measure('roundedLengthCm', usualCm)}
            />
            <ReadingCell
              across={2}
              label={t('guide.know.maxLength')}
              value={format.measure('roundedLengthCm', maxCm)}
            />
          </Cells>
        </Panel>
        <Panel label={t('guide.know.cups')} action={cupsCm && t('guide.know.cupsNote')}>
          {cupsCm ? (
            <Cells>
              {CUP_TIERS.map((tier) => (
                <Cell key={tier} across={3}>
                  <Cup tier={tier} size={40} isStacked />
                  <Text variant="figure">{format.measure('lengthCm', cupsCm[tier])}</Text>
                </Cell>
              ))}
            </Cells>
          ) : (
            <PanelBody>
              <Text tone="soft">{t('guide.know.noCups')}</Text>
            </PanelBody>
          )}
        </Panel>
        <Panel label={t('guide.know.names')}>
          <PanelBody style={styles.names}>
            {LANGUAGES.filter((language) => language !== format.language).map((language) => (
              <View key={language} style={styles.name}>
                <Text variant="caption" tone="soft">
                  {LANGUAGE_NAMES[language]}
                </Text>
                <Text variant="strong" accessibilityLanguage={language}>
                  {names[language]}
                </Text>
              </View>
            ))}
          </PanelBody>
        </Panel>
        <SpeciesSources species={species} />
      </WhenIdle>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: '47%', maxWidth: '100%' },
});
