import type { LatLng } from 'react-native-maps';
import type { Coordinate } from '../../models';

export const toLatLng = ({ lat, lng }: Coordinate): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const fromLatLng = ({ latitude, longitude }: LatLng): Coordinate => ({
  lat: latitude,
  lng: longitude,
});
