import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double-tap to zoom, drag to pan. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In unscaled points, so that zooming keeps the centre of the view in place.
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflow = (1 - 1 / scale.get()) / 2;
    const [maxX, maxY] = [size.get().width * overflow, size.get().height * overflow];
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get().x, offset.get().y);
      offset.set({ x: x + changeX / scale.get(), y: y + changeY / scale.get() });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, imageStyle]}>
          {/* Downscaling to the view's size would blur the zoomed image. */}
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            allowDownscaling={false}
            contentFit="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
