import type { LocationFix } from '../../models';

export const FIX_INTERVAL_MS = 1000;

/** The fields that both location libraries report. */
type NativePosition = {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    heading?: number | null;
    speed?: number | null;
  };
  timestamp: number | string;
};

export const toLocationFix = ({
  coords,
  timestamp,
}: NativePosition): LocationFix => {
  const headingDeg = coords.heading ?? -1;
  const speedMps = coords.speed ?? -1;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // An unknown heading is -1, or 0 from geolocation-service on Android.
    headingDeg: headingDeg > 0 ? headingDeg : null,
    speedMps: speedMps >= 0 ? speedMps : null,
    timestampMs: new Date(timestamp).getTime(),
  };
};
