import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Position } from '@shared/geo';
import { useTheme } from '../theme';

export interface Pin extends Position {
  id: string;
  label: string;
}

/** It fills its parent. */
export interface PinMapProps {
  /** The centre, and the height and width to show, in degrees. */
  frame: Position & { latSpan: number; lngSpan: number };
  pins: Pin[];
  selectedId?: string | null;
  /** Without it the map is a still picture, which lets the page scroll. */
  onSelect?(id: string): void;
  onFail(): void;
}

const LOAD_TIMEOUT_MS = 15_000;

/** Mounting Google's map with no key crashes Android. */
export function hasMapKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
}

export function GooglePinMap({
  frame,
  pins,
  selectedId,
  onSelect,
  onFail,
}: PinMapProps): ReactNode {
  const theme = useTheme();
  const [loaded, setLoaded] = useState(false);

  // The library reports no error: a map whose tiles do not come has failed.
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(onFail, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded, onFail]);

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: frame.lat,
        longitude: frame.lng,
        latitudeDelta: frame.latSpan,
        longitudeDelta: frame.lngSpan,
      }}
      scrollEnabled={Boolean(onSelect)}
      zoomEnabled={Boolean(onSelect)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapLoaded={() => setLoaded(true)}
    >
      {pins.map(({ id, lat, lng, label }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          accessibilityLabel={label}
          pinColor={id === selectedId ? theme.highlight : theme.accent}
          onPress={() => onSelect?.(id)}
        />
      ))}
    </MapView>
  );
}
