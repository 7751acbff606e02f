import type { Profile, ProfileSample } from './sampleProfile';

/** The area of the chart inside its axes, which spans the profile's length and `elevationDomain`. */
export interface PlotRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the sample nearest to `distanceM`, or the sample at the nearer end of the profile. */
export function findSample(
  { samples, sampleStepM, lengthM }: Profile,
  distanceM: number,
): ProfileSample {
  // The last step is shorter than the others, so rounding alone could miss the last sample.
  if (distanceM >= lengthM) return samples[samples.length - 1];
  return samples[Math.max(Math.round(distanceM / sampleStepM), 0)];
}

export function findSampleAtX(profile: Profile, plot: PlotRect, x: number): ProfileSample {
  return findSample(profile, ((x - plot.x) / plot.width) * profile.lengthM);
}

export function getSamplePoint(
  { lengthM, elevationDomain: [lowM, highM] }: Profile,
  plot: PlotRect,
  { distanceM, ele }: ProfileSample,
): { x: number; y: number } {
  return {
    x: plot.x + (lengthM > 0 ? distanceM / lengthM : 0) * plot.width,
    y: plot.y + ((highM - ele) / (highM - lowM)) * plot.height,
  };
}
