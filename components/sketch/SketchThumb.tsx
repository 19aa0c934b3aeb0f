import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Paper } from '@/components/guide/Plate';

import { Sketch } from './Sketch';

interface SketchThumbProps extends ComponentProps<typeof Sketch> {
  width?: number;
}

/** A sketch in the same shape as the thumbnail of a plate. */
export function SketchThumb({ width, ...sketch }: SketchThumbProps) {
  return (
    <Paper width={width}>
      <View style={styles.picture}>
        <Sketch {...sketch} />
      </View>
    </Paper>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 2 } });
