import type { Coordinates, MapViewProps } from '@/core/services';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useColorScheme, View, type DimensionValue } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const PALETTES = {
  light: { land: '#e8eee3', road: '#ffffff', water: '#c6ddf0', pin: '#1d5a43', emergency: '#a8412f' },
  dark: { land: '#1f2c24', road: '#33443a', water: '#1a2f45', pin: '#8dd2ad', emergency: '#f29a85' },
};
const ROADS = 'M-10 58 360 92M-10 120 360 26M90-10 130 200M252-10 218 200';
const RIVER = 'M-10 146C60 120 120 128 190 142S300 148 360 132V160C290 182 230 174 170 162S50 150-10 174Z';
const PIN = 'M12 31C5 25 1 19 1 12a11 11 0 0 1 22 0c0 7-4 13-11 19Z';
const TARGET_SIZE = 44;
const MIN_EXTENT_DEGREES = 0.002;

type Position = { left: DimensionValue; top: DimensionValue };

/** Scales each axis so that `center` is in the middle and the farthest of `points` is near the edge. */
function createProjection(center: Coordinates, points: Coordinates[]): (point: Coordinates) => Position {
  const getExtent = (axis: keyof Coordinates): number =>
    Math.max(MIN_EXTENT_DEGREES, ...points.map((point) => Math.abs(point[axis] - center[axis])));
  const latExtent = getExtent('lat');
  const lngExtent = getExtent('lng');
  return ({ lat, lng }) => ({
    left: `${50 + (40 * (lng - center.lng)) / lngExtent}%`,
    top: `${56 - (32 * (lat - center.lat)) / latExtent}%`,
  });
}

export function DrawnMap({ center, markers, selectedMarkerId, onSelectMarker }: MapViewProps): ReactElement {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const projectPoint = createProjection(center, markers);

  return (
    <View testID="map" style={[styles.map, { backgroundColor: palette.land }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 190" preserveAspectRatio="xMidYMid slice">
        <Path d={RIVER} fill={palette.water} />
        <Path d={ROADS} stroke={palette.road} strokeWidth={6} />
      </Svg>
      <View style={[styles.center, projectPoint(center)]}>
        <Svg width={36} height={36}>
          <Circle cx={18} cy={18} r={18} fill="#1f5f9e" opacity={0.16} />
          <Circle cx={18} cy={18} r={7.5} fill="#1f5f9e" stroke="#ffffff" strokeWidth={3} />
        </Svg>
      </View>
      {markers.map((marker) => {
        const isSelected = marker.id === selectedMarkerId;
        return (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.title}
            onPress={() => onSelectMarker(marker.id)}
            style={[styles.marker, projectPoint(marker), isSelected && styles.selectedMarker]}
          >
            <Svg width={isSelected ? 32 : 21} height={isSelected ? 43 : 28} viewBox="0 0 24 32">
              <Path
                d={PIN}
                fill={marker.isEmergency ? palette.emergency : palette.pin}
                stroke={palette.land}
              />
              <Circle cx={12} cy={12} r={4} fill={palette.land} />
            </Svg>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  center: { position: 'absolute', marginLeft: -18, marginTop: -18 },
  marker: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    marginLeft: -TARGET_SIZE / 2,
    marginTop: -TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  selectedMarker: { zIndex: 1 },
});
