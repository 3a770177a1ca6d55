import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { ZoomDesk } from './ZoomDesk';

const MAX_ZOOM = 6;

interface Props {
  uri: string;
  label: string;
  onFailed(): void;
}

export function PhotoReader({ uri, label, onFailed }: Props): ReactNode {
  const [shown, setShown] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function adjust(factor: number, byX = 0, byY = 0): void {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, MAX_ZOOM);
    const growth = scale / before.scale;
    const overhang = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(before.x * growth + byX, -overhang * width, overhang * width),
      y: clamp(before.y * growth + byY, -overhang * height, overhang * height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
  );
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <ZoomDesk shown={shown} onZoom={adjust}>
      <GestureDetector gesture={gesture}>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <Animated.View style={[styles.fill, placed]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              onLoad={() => setShown(true)}
              onError={onFailed}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </ZoomDesk>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
