import type { PermissionGate } from './permission';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location extends PermissionGate {
  /** Returns at once; null when the device has no recent position. */
  getLastKnownPosition: () => Promise<Coordinates | null>;
  getCurrentPosition: () => Promise<Coordinates>;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  isEmergency: boolean;
}

/** The map fills its parent and frames `center` with the markers. */
export interface MapViewProps {
  center: Coordinates;
  markers: MapMarker[];
  selectedMarkerId: string | null;
  onSelectMarker: (markerId: string) => void;
}
