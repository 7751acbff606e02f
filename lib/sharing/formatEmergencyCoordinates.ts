import type { LatLon } from '@/lib/geo/types';

const HUNDREDTHS_PER_DEGREE = 6000;

/** Returns latitude and longitude in degrees and decimal minutes, as 112 dispatchers use them. */
export function formatEmergencyCoordinates({ lat, lon }: LatLon): [lat: string, lon: string] {
  return [
    `${lat < 0 ? 'S' : 'N'} ${formatDegreesAndMinutes(lat)}`,
    `${lon < 0 ? 'W' : 'E'} ${formatDegreesAndMinutes(lon)}`,
  ];
}

function formatDegreesAndMinutes(degrees: number): string {
  // Rounding before the split carries 59.996 minutes into the next degree.
  const hundredths = Math.round(Math.abs(degrees) * HUNDREDTHS_PER_DEGREE);
  const minutes = (hundredths % HUNDREDTHS_PER_DEGREE) / 100;
  return `${Math.floor(hundredths / HUNDREDTHS_PER_DEGREE)}°${minutes.toFixed(2).padStart(5, '0')}'`;
}
