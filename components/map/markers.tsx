import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TOUCH } from '@/constants/theme';
import type { CatchCluster } from '@/domain/map/createClusterIndex';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import type { MapMarker, TownLabel } from '@/types/map';
import type { Position } from '@/types/measures';
import type { Spot } from '@/types/records';

// Android draws a marker into a bitmap of a fixed size, so text in a marker must not scale.

const PIN_HEIGHT = 40;
/** Twice the height of the pin, so that its tip is at the centre. */
const PIN_MARKER_SIZE = { width: TOUCH, height: 2 * PIN_HEIGHT };
const CATCH_MARKER_SIZE = { width: 56, height: TOUCH };
const TOWN_MARKER_SIZE = { width: 130, height: 38 };

export function PinSymbol({
  tone,
  height = PIN_HEIGHT,
}: {
  tone: 'accent' | 'fair';
  height?: number;
}) {
  const palette = usePalette();
  return (
    <Svg width={(height * 28) / 36} height={height} viewBox="0 0 28 36" aria-hidden>
      <Path
        d="M14 35C14 35 2 22 2 13.5a12 12 0 0 1 24 0C26 22 14 35 14 35Z"
        fill={palette[tone]}
        stroke={palette.panel}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={13.5} r={4.5} fill={palette.panel} />
    </Svg>
  );
}

/** A fish for one catch, and a number for a cluster. */
export function CatchSymbol({ catchCount }: { catchCount: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.catch, catchCount > 1 && styles.cluster]}>
      {catchCount === 1 ? (
        <Icon name="fish" size={16} tone="onAccent" />
      ) : (
        <Text variant="smallStrong" tone="onAccent" allowFontScaling={false} numberOfLines={1}>
          {catchCount}
        </Text>
      )}
    </View>
  );
}

function TownSymbol({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <>
      <Text
        variant="captionStrong"
        tone="soft"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.townName}
      >
        {name}
      </Text>
      <View style={styles.townDot} />
    </>
  );
}

export function createTownMarker({ name, lat, lon }: TownLabel): MapMarker {
  return {
    id: `town:${name}:${lat}:${lon}`,
    position: { lat, lon },
    size: TOWN_MARKER_SIZE,
    content: <TownSymbol name={name} />,
    zIndex: 0,
  };
}

type MarkerAction = MapMarker['action'];

export function createPinMarker(position: Position): MapMarker {
  const content = <PinSymbol tone="accent" />;
  return { id: 'pin', position, size: PIN_MARKER_SIZE, content, zIndex: 1 };
}

export function createSpotMarker(spot: Spot, action: MarkerAction): MapMarker {
  const content = <PinSymbol tone="fair" />;
  return { id: spot.id, position: spot, size: PIN_MARKER_SIZE, content, zIndex: 1, action };
}

export function createCatchMarker(
  { id, position, catchCount }: CatchCluster,
  action: MarkerAction,
): MapMarker {
  const content = <CatchSymbol catchCount={catchCount} />;
  return { id, position, size: CATCH_MARKER_SIZE, content, zIndex: 2, action };
}

const useStyles = themedStyles((palette) => ({
  catch: {
    minWidth: 28,
    height: 28,
    marginVertical: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 2,
    borderColor: palette.panel,
    backgroundColor: palette.accent,
  },
  cluster: { minWidth: 32, height: 32, paddingHorizontal: 5 },
  townName: {
    paddingHorizontal: 3,
    textShadowColor: palette.panel,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 3,
  },
  townDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: palette.soft },
}));
