import { Icon, IconButton, Text, Touchable } from '@jalon/mobile/src/components';
import type { PinMapProps } from '@jalon/mobile/src/services/map';
import { RADIUS, SPACE, themedStyles } from '@jalon/mobile/src/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapGround } from './MapGround';
import { project, type Point } from './projection';

const PIN = 32;
const LABEL = { width: 130, height: 16 };
/** A pin stands above its position, so the view starts a little lower. */
const AT_REST = { zoom: 1, x: 0, y: PIN / 3 };

/** A map with no tiles: pins in their true places, on distance rings. It can be dragged and zoomed. */
export function BrowserMap(props: PinMapProps): ReactNode {
  return <FramedMap key={JSON.stringify(props.frame)} {...props} />;
}

function FramedMap({ frame, pins, selectedId, onSelect }: PinMapProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [camera, setCamera] = useState(AT_REST);
  const { pointOf, pixelsPerKm } = project(frame, size, camera);
  const placed = pins.map((pin) => ({ ...pin, ...pointOf(pin) })).sort((a, b) => a.y - b.y);

  function drag({ nativeEvent }: { nativeEvent: object }): void {
    const { buttons, movementX, movementY } = nativeEvent as PointerEvent;
    if (buttons === 1)
      setCamera(({ zoom, x, y }) => ({ zoom, x: x + movementX, y: y + movementY }));
  }

  function zoomBy(factor: number): void {
    setCamera(({ zoom, x, y }) => ({ zoom: zoom * factor, x: x * factor, y: y * factor }));
  }

  const hasRoomBelow = (pin: Point): boolean =>
    !placed.some(
      (other) =>
        other !== pin &&
        Math.abs(other.x - pin.x) < LABEL.width / 2 &&
        other.y >= pin.y &&
        other.y - pin.y < PIN + LABEL.height,
    );

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onPointerMove={drag}
    >
      <MapGround size={size} centre={pointOf(frame)} pixelsPerKm={pixelsPerKm} />
      {placed.map((pin) => (
        <Touchable
          key={pin.id}
          aria-label={pin.label}
          disabled={!onSelect}
          onPress={() => onSelect?.(pin.id)}
          style={[
            styles.pin,
            { left: pin.x, top: pin.y },
            pin.id === selectedId && styles.selected,
          ]}
        >
          <Icon name="location" size={PIN} ink={pin.id === selectedId ? 'warning' : 'accent'} />
          {onSelect && hasRoomBelow(pin) && (
            <Text center variant="caption" ink="text" numberOfLines={1} style={styles.label}>
              {pin.label}
            </Text>
          )}
        </Touchable>
      ))}
      {onSelect && (
        <View style={styles.zoom}>
          <IconButton icon="add" label="Zoom +" onPress={() => zoomBy(2)} />
          <IconButton icon="remove" label="Zoom −" onPress={() => zoomBy(0.5)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  map: { ...StyleSheet.flatten(StyleSheet.absoluteFill), overflow: 'hidden', userSelect: 'none' },
  pin: {
    position: 'absolute',
    width: PIN,
    height: PIN,
    marginLeft: -PIN / 2,
    marginTop: -PIN,
    alignItems: 'center',
  },
  selected: { zIndex: 1, transform: 'scale(1.2)', transformOrigin: 'bottom' },
  label: {
    ...LABEL,
    position: 'absolute',
    top: PIN,
    maxWidth: LABEL.width,
    fontSize: 11,
    pointerEvents: 'none',
  },
  zoom: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
}));
