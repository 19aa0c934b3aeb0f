import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { parseProse, type ProsePiece, type ProseUnit } from '@/domain/guide/parseProse';
import type { Quantity } from '@/domain/units/quantities';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { GuideRef } from '@/types/guideIds';
import type { Prose as MarkedUpText } from '@/types/prose';

import { openEntry } from './openEntry';

const QUANTITY_OF: Record<ProseUnit, Quantity> = {
  mm: 'smallMm',
  cm: 'tackleCm',
  m: 'depthM',
  g: 'tackleG',
  kg: 'strengthKg',
  C: 'tempC',
  'km/h': 'speedKmh',
};

interface ProseProps extends TextProps {
  children: MarkedUpText;
  onOpenEntry?: (entry: GuideRef) => void;
}

/** Guide text, with its links tappable and its measures in the angler's units. */
export function Prose({ children, onOpenEntry = openEntry, ...text }: ProseProps) {
  const format = useFormat();
  const styles = useStyles();

  function show(piece: ProsePiece, index: number) {
    if (piece.type === 'text') return piece.text;
    if (piece.type === 'measure') {
      const isLine = piece.unit === 'mm' && piece.span[0] < 1;
      return format.measure(isLine ? 'lineMm' : QUANTITY_OF[piece.unit], piece.span);
    }
    return (
      <NativeText
        key={index}
        role="link"
        onPress={() => onOpenEntry(piece.to)}
        style={piece.to.kind === 'term' ? styles.term : styles.entry}
      >
        {piece.text}
      </NativeText>
    );
  }
  return <Text {...text}>{parseProse(children).map(show)}</Text>;
}

const useStyles = themedStyles((palette) => ({
  entry: { color: palette.accent, textDecorationLine: 'underline' },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: palette.soft,
  },
}));
