import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';

import type { Coordinates, MapViewProps } from '@/core/services';

// The map's tiles do not use the theme. Android takes only the hue of `pinColor`.
const PIN_COLORS = { practice: '#1d5a43', emergency: '#a8412f', selected: '#f0c46a' };
const MIN_EXTENT_DEGREES = 0.004;
// Twice the extent spans the markers; the rest keeps the pins clear of the edges.
const EXTENT_FACTOR = 2.8;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function getRegion(center: Coordinates, markers: Coordinates[]): Region {
  const getDelta = (axis: keyof Coordinates): number =>
    EXTENT_FACTOR *
    Math.max(MIN_EXTENT_DEGREES, ...markers.map((marker) => Math.abs(marker[axis] - center[axis])));
  return { ...toLatLng(center), latitudeDelta: getDelta('lat'), longitudeDelta: getDelta('lng') };
}

export function MapView({ center, markers, selectedMarkerId, onSelectMarker }: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const colorScheme = useColorScheme();
  const region = getRegion(center, markers);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      onMapReady={() => setIsReady(true)}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {/* `showsUserLocation` would request the location permission, and `center` can be a searched place. */}
      <Marker coordinate={toLatLng(center)} anchor={{ x: 0.5, y: 0.5 }}>
        <View style={styles.center} />
      </Marker>
      {markers.map((marker) => {
        const kind = marker.isEmergency ? 'emergency' : 'practice';
        const isSelected = marker.id === selectedMarkerId;
        return (
          <Marker
            // Android does not redraw a marker whose `pinColor` changes.
            key={`${marker.id}:${isSelected}`}
            accessibilityLabel={marker.title}
            coordinate={toLatLng(marker)}
            pinColor={PIN_COLORS[isSelected ? 'selected' : kind]}
            zIndex={isSelected ? 1 : 0}
            onPress={() => onSelectMarker(marker.id)}
          />
        );
      })}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({
  center: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#ffffff',
    backgroundColor: '#1f5f9e',
  },
});
