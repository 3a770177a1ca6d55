import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Position } from '@shared/geo';
import { useServices } from '../services';
import { RADIUS, themedStyles } from '../theme';
import { GuardedMap } from './GuardedMap';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const NEIGHBOURHOOD = { latSpan: 0.02, lngSpan: 0.03 };

/** One place on a still map, above its address. With no map, or a failed one, the address remains. */
export function PlaceMap({ lat, lng, address }: Position & { address: string }): ReactNode {
  const { PinMap } = useServices();
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  return (
    <Column gap="sm">
      {PinMap && !failed && (
        <View aria-hidden style={styles.map}>
          <GuardedMap
            frame={{ lat, lng, ...NEIGHBOURHOOD }}
            pins={[{ id: 'place', lat, lng, label: address }]}
            onFail={() => setFailed(true)}
          />
        </View>
      )}
      <Row top>
        <Icon name="location-outline" />
        <Text grow selectable>
          {address}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  map: {
    height: 160,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
}));
