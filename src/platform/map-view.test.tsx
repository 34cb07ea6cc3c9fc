import { fireEvent, render, screen } from '@testing-library/react-native';

import { MapView } from './map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const CENTER = { lat: 53.5, lng: 10 };
const CLINIC = { id: 'clinic-1', title: 'Sample Practice', lat: 53.75, lng: 9.5, isEmergency: false };

test('the region is centred on center and contains the markers', () => {
  render(<MapView center={CENTER} markers={[CLINIC]} selectedMarkerId={null} onSelectMarker={jest.fn()} />);

  expect(screen.root.props.initialRegion).toEqual({
    latitude: 53.5,
    longitude: 10,
    latitudeDelta: 0.7,
    longitudeDelta: 1.4,
  });
});

test('pressing a marker selects it', () => {
  const onSelectMarker = jest.fn();
  render(
    <MapView center={CENTER} markers={[CLINIC]} selectedMarkerId={null} onSelectMarker={onSelectMarker} />,
  );

  fireEvent.press(screen.getByLabelText('Sample Practice'));

  expect(onSelectMarker).toHaveBeenCalledWith('clinic-1');
});
