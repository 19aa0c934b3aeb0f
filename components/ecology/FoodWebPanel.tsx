import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { EntryThumb } from '@/components/guide/EntryThumb';
import { openEntry } from '@/components/guide/openEntry';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { getEntry } from '@/data/guide/entries';
import type { FoodWebNode } from '@/hooks/useEcology';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/useTheme';
import { useWidth } from '@/hooks/useWidth';
import type { FishId } from '@/types/guideIds';
import { lerp } from '@/utils/maths';

const COLUMN_COUNT = 3;
const ARROW_HEIGHT = 56;
const ARROW_MARGIN = 5;
const ARROWHEAD = { length: 7, halfAngleRad: 0.5 };
/** Moves both ends of an arrow toward each other, so that the arrows of one node stay apart. */
const ARROW_INSET_SHARE = 0.16;

function createArrowPath(foodX: number, eaterX: number): string {
  const tailX = lerp(foodX, eaterX, ARROW_INSET_SHARE);
  const tailY = ARROW_HEIGHT - ARROW_MARGIN;
  const tipX = lerp(eaterX, foodX, ARROW_INSET_SHARE);
  const moveToTip = `M${tipX} ${ARROW_MARGIN}`;
  const shaftAngleRad = Math.atan2(tailY - ARROW_MARGIN, tailX - tipX);
  const barbs = [-1, 1].map((side) => {
    const angleRad = shaftAngleRad + side * ARROWHEAD.halfAngleRad;
    return `${moveToTip}l${ARROWHEAD.length * Math.cos(angleRad)} ${ARROWHEAD.length * Math.sin(angleRad)}`;
  });
  return `${moveToTip}L${tailX} ${tailY}${barbs.join('')}`;
}

/** `levels` run from predators down to the food of the prey. */
export function FoodWebPanel({
  speciesId,
  levels,
}: {
  speciesId: FishId;
  levels: readonly FoodWebNode[][];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel label={t('insights.ecology.web.title')}>
      <PanelBody style={styles.web}>
        {levels.map((nodes, levelIndex) => {
          const foods = levels[levelIndex + 1];
          return (
            <Fragment key={levelIndex}>
              <View style={styles.level}>
                {nodes.map(({ entry }) => {
                  const isTarget = entry.id === speciesId;
                  return (
                    <Tappable
                      key={entry.id}
                      onPress={() => openEntry(entry)}
                      style={[styles.node, isTarget && styles.targetNode]}
                    >
                      <EntryThumb entry={entry} />
                      <Text
                        variant={isTarget ? 'strong' : 'captionStrong'}
                        tone={isTarget ? 'accent' : 'text'}
                        align="center"
                      >
                        {format.name(getEntry(entry))}
                      </Text>
                    </Tappable>
                  );
                })}
              </View>
              {foods && <FoodArrows eaters={nodes} foods={foods} />}
            </Fragment>
          );
        })}
      </PanelBody>
      <PanelBody>
        <Text variant="small" tone="soft">
          {t(levels.length > 1 ? 'insights.ecology.web.note' : 'insights.ecology.web.empty')}
        </Text>
      </PanelBody>
    </Panel>
  );
}

function FoodArrows({ eaters, foods }: { eaters: FoodWebNode[]; foods: FoodWebNode[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const getCentreX = (index: number, nodeCount: number) =>
    width / 2 + ((index - (nodeCount - 1) / 2) * width) / COLUMN_COUNT;
  const arrowPaths = eaters.flatMap(({ foodIndexes }, eaterIndex) =>
    foodIndexes.map((foodIndex) =>
      createArrowPath(getCentreX(foodIndex, foods.length), getCentreX(eaterIndex, eaters.length)),
    ),
  );
  const sentences = eaters
    .filter(({ foodIndexes }) => foodIndexes.length > 0)
    .map(({ entry, foodIndexes }) =>
      t('insights.ecology.web.spokenLink', {
        eater: format.name(getEntry(entry)),
        foods: foods
          .filter((_, index) => foodIndexes.includes(index))
          .map((food) => format.name(getEntry(food.entry)))
          .join(', '),
      }),
    );
  return (
    <View accessible role="img" aria-label={sentences.join(' ')} onLayout={onLayout}>
      <Svg width={width} height={ARROW_HEIGHT} aria-hidden>
        <Path
          d={arrowPaths.join('')}
          fill="none"
          stroke={palette.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  web: { gap: 0, paddingHorizontal: 10 },
  level: { flexDirection: 'row', justifyContent: 'center' },
  node: { width: `${100 / COLUMN_COUNT}%`, gap: 4, paddingHorizontal: 4 },
  targetNode: { width: '56%' },
});
