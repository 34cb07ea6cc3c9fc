import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServices, type Coordinates } from '@/core/services';
import { createStyles, radii } from '@/ui';

import { getClinicName, type Clinic } from './clinic';

// Leaves room for the first clinic's Call button on a small phone.
const WINDOW_HEIGHT_SHARE = 0.225;

export interface ClinicMapProps {
  center: Coordinates;
  clinics: Clinic[];
  selectedId: string | null;
  onSelect: (clinicId: string) => void;
}

/** Renders nothing in a build without a map. */
export function ClinicMap({ center, clinics, selectedId, onSelect }: ClinicMapProps): ReactElement | null {
  const styles = useStyles();
  const { MapView } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  if (!MapView) {
    return null;
  }
  const markers = clinics.map((clinic) => ({
    id: clinic.id,
    title: getClinicName(clinic),
    lat: clinic.lat,
    lng: clinic.lng,
    isEmergency: clinic.is_emergency,
  }));
  return (
    <View style={[styles.frame, { height }]}>
      <MapView center={center} markers={markers} selectedMarkerId={selectedId} onSelectMarker={onSelect} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    maxHeight: 190,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
}));
