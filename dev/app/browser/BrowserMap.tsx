import { IconButton } from '@jalon/mobile/src/components';
import type { PinMapProps } from '@jalon/mobile/src/services/map';
import { TOUCH } from '@jalon/mobile/src/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function BrowserMap({ frame, pins, selectedId, onSelect }: PinMapProps): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      {pins.map(({ id, lat, lng, label }) => (
        <IconButton
          key={id}
          icon="location"
          label={label}
          ink={id === selectedId ? 'warning' : 'accent'}
          onPress={() => onSelect?.(id)}
          style={[
            styles.pin,
            {
              left: `${50 + (100 * (lng - frame.lng)) / frame.lngSpan}%`,
              top: `${50 - (100 * (lat - frame.lat)) / frame.latSpan}%`,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pin: { position: 'absolute', margin: -TOUCH / 2 } });
