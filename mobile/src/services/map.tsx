import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Position } from '@shared/geo';

interface Pin extends Position {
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
  theme: { dark: boolean; accent: string; highlight: string };
}

const LOAD_TIMEOUT_MS = 15_000;

/** Mounting Google's map with no key crashes Android. */
export function hasMapKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
}

export function GooglePinMap({
  frame: { lat, lng, latSpan, lngSpan },
  pins,
  selectedId,
  onSelect,
  onFail,
  theme,
}: PinMapProps): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const map = useRef<MapView>(null);
  const region = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );

  // `initialRegion` is read once, so a new search has to move the map.
  const framed = useRef(region);
  useEffect(() => {
    if (!loaded || framed.current === region) return;
    framed.current = region;
    map.current?.animateToRegion(region);
  }, [loaded, region]);

  // The library reports no error: a map whose tiles do not come has failed.
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => fail(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      scrollEnabled={Boolean(onSelect)}
      zoomEnabled={Boolean(onSelect)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle={theme.dark ? 'dark' : 'light'}
      onMapLoaded={() => setLoaded(true)}
    >
      {pins.map(({ id, label, ...pin }) => (
        <Marker
          key={id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          title={label}
          pinColor={id === selectedId ? theme.highlight : theme.accent}
          zIndex={id === selectedId ? 1 : 0}
          onPress={() => onSelect?.(id)}
        />
      ))}
    </MapView>
  );
}
