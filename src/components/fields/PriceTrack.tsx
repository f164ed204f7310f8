import { useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { radius, size } from '@/theme';
import { themedStyles } from '../themed';

const THUMB = 28;
const MARKER = 12;

export type MarkerShape = 'breakEven' | 'today' | 'goal';

interface Props {
  label: string;
  valueText: string;
  /** Places run from 0 at the left to 1 at the right. */
  place: number;
  markers: { shape: MarkerShape; place: number }[];
  /** Where a loss turns into a profit. */
  profitFrom: number;
  onMove(place: number): void;
  onStep(direction: 1 | -1): void;
}

export function Marker({ shape }: { shape: MarkerShape }) {
  const styles = useStyles();
  return <View style={[styles.marker, styles[shape]]} />;
}

export function PriceTrack({ label, valueText, place, markers, profitFrom, onMove, onStep }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const leftEdge = useRef(0);
  const percent = (share: number) => `${share * 100}%` as const;
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    onMove((nativeEvent.pageX - leftEdge.current - THUMB / 2) / (width - THUMB));

  // locationX is unreliable once a finger leaves the view, so it only finds the edge.
  function grab(event: GestureResponderEvent) {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(place * 100)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      style={styles.area}
    >
      <View style={styles.rail}>
        <View style={styles.track}>
          <View style={[styles.loss, { width: percent(profitFrom) }]} />
        </View>
        {markers.map((marker) => (
          <View key={marker.shape} style={[styles.pin, { left: percent(marker.place) }]}>
            <View style={styles.stem} />
            <Marker shape={marker.shape} />
          </View>
        ))}
        <View style={[styles.thumb, { left: percent(place) }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  area: { paddingHorizontal: THUMB / 2, paddingBottom: MARKER, userSelect: 'none', cursor: 'pointer' },
  rail: { height: size.target, justifyContent: 'center', pointerEvents: 'none' },
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: palette.swatch.profit },
  loss: { height: '100%', backgroundColor: palette.swatch.shipping },
  pin: { position: 'absolute', top: 16, marginLeft: -MARKER / 2, alignItems: 'center' },
  stem: { width: 2, height: 25, backgroundColor: palette.secondary },
  marker: { width: MARKER, height: MARKER },
  breakEven: { borderRadius: radius.swatch, borderWidth: 3, borderColor: palette.danger },
  today: { borderRadius: radius.pill, backgroundColor: palette.text },
  goal: { backgroundColor: palette.action, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.action,
    backgroundColor: palette.onFill,
  },
}));
