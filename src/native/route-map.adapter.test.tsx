import { fireEvent, render, screen } from '@testing-library/react-native';
import { RouteMap } from './route-map.adapter';

const FIRST_STOP = { id: 'a', lat: 54, lng: 10, label: '1', color: 'green' };
const SECOND_STOP = { id: 'b', lat: 52, lng: 14, label: '2', color: 'blue' };

function renderMap(markers = [FIRST_STOP, SECOND_STOP]) {
  const onMarkerPress = jest.fn();
  render(
    <RouteMap
      markers={markers}
      lineColor="blue"
      onMarkerPress={onMarkerPress}
    />,
  );
  return { onMarkerPress };
}

const getMapProps = () => screen.getByTestId('map').props;

it('fits all markers with padding', () => {
  renderMap();
  expect(getMapProps().initialRegion).toEqual({
    latitude: 53,
    longitude: 12,
    latitudeDelta: 3,
    longitudeDelta: 6,
  });
});

it('limits the zoom for a single marker', () => {
  renderMap([FIRST_STOP]);
  expect(getMapProps().initialRegion.latitudeDelta).toBe(0.01);
});

it('renders nothing without markers', () => {
  renderMap([]);
  expect(screen.toJSON()).toBeNull();
});

it('joins the markers in order', () => {
  renderMap();
  expect(screen.getByTestId('map-polyline').props.coordinates).toEqual([
    { latitude: 54, longitude: 10 },
    { latitude: 52, longitude: 14 },
  ]);
});

it('reports the id of a pressed marker', () => {
  const { onMarkerPress } = renderMap();
  fireEvent.press(screen.getByText('2'));
  expect(onMarkerPress).toHaveBeenCalledWith('b');
});

it('does not read the location of the driver', () => {
  renderMap();
  expect(getMapProps().showsUserLocation).toBeFalsy();
});
