import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { Paper } from '@/components/guide/Plate';
import { INK } from '@/components/sketch/shapes';
import { Sketch } from '@/components/sketch/Sketch';
import { FONTS, GAP, PANEL_PADDING } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useWidth } from '@/hooks/useWidth';
import type { Rig } from '@/types/rig';

import { describeCallout } from './describeCallout';
import { FULL_WIDTH, layoutRig } from './layoutRig';
import { NumberBadge, RigLabel } from './RigLabel';

/** Larger text leaves too few letters to a line beside the drawing, so the words go under it. */
const LARGEST_TEXT_BESIDE = 1.3;

export function RigDiagram({ rig }: { rig: Rig }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [measuredWidth, onLayout] = useWidth();
  const [heights, setHeights] = useState<Record<number, number>>({});
  const areWordsBeside = useWindowDimensions().fontScale <= LARGEST_TEXT_BESIDE;

  const width = measuredWidth || FULL_WIDTH;
  const { height, labelsX, labels, shapes, dimensions } = layoutRig(rig, width, heights);
  const worded = labels.map(({ callout }, index) => (
    <RigLabel key={index} number={index + 1} words={describeCallout(callout, t, format)} />
  ));
  const measure =
    (index: number) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // Rounding keeps a fraction of a pixel from starting another layout.
      const measured = Math.round(layout.height);
      if (measured > 0)
        setHeights((known) =>
          known[index] === measured ? known : { ...known, [index]: measured },
        );
    };

  return (
    <Paper large style={styles.paper}>
      <View onLayout={onLayout} style={{ minHeight: height, paddingLeft: labelsX }}>
        <View
          accessible
          role="img"
          aria-label={t('rigs.diagram', { rig: format.name(rig) })}
          style={[styles.drawing, { width, height }]}
        >
          <Sketch shapes={shapes} canvas={{ width, height }}>
            {dimensions.map(({ x, fromY, toY, lengthCm }) => (
              <SvgText
                key={fromY}
                transform={`translate(${x - 6} ${(fromY + toY) / 2}) rotate(-90)`}
                textAnchor="middle"
                fontFamily={FONTS.regular}
                fontSize={12}
                fill={INK}
              >
                {format.measure('tackleCm', lengthCm)}
              </SvgText>
            ))}
          </Sketch>
        </View>
        {/* Labels flow one after another, so they cannot overlap even before they are measured. */}
        {labels.map(({ top }, index) => {
          const above = labels[index - 1];
          return (
            <View
              key={index}
              onLayout={measure(index)}
              aria-hidden={!areWordsBeside}
              style={{ marginTop: above ? top - above.top - above.height : top }}
            >
              {areWordsBeside ? worded[index] : <NumberBadge number={index + 1} />}
            </View>
          );
        })}
      </View>
      {!areWordsBeside && <View style={styles.legend}>{worded}</View>}
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 0 },
  drawing: { position: 'absolute', top: 0, left: 0 },
  legend: { gap: GAP, padding: PANEL_PADDING },
});
