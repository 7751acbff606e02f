import type { ElevationModel } from '../sources/elevationModel';

/** In cells of 15 m. It hides the change of texture where the lidar coverage ends. */
const SIGMA = 1.6;
const RADIUS = Math.ceil(3 * SIGMA);

function createKernel(): number[] {
  const weights = Array.from({ length: 2 * RADIUS + 1 }, (_, index) =>
    Math.exp(-((index - RADIUS) ** 2) / (2 * SIGMA ** 2)),
  );
  const sum = weights.reduce((total, weight) => total + weight);
  return weights.map((weight) => weight / sum);
}

/** Blurs each row and returns the grid transposed, so that a second call blurs the columns. */
function blurRows(values: ArrayLike<number>, columnCount: number, rowCount: number): Float32Array {
  const kernel = createKernel();
  const transposed = new Float32Array(values.length);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      let sum = 0;
      for (let offset = -RADIUS; offset <= RADIUS; offset++) {
        const sampleColumn = Math.min(Math.max(column + offset, 0), columnCount - 1);
        sum += kernel[offset + RADIUS] * values[row * columnCount + sampleColumn];
      }
      transposed[column * rowCount + row] = sum;
    }
  }
  return transposed;
}

/** Applies a Gaussian blur. */
export function blurElevationModel(model: ElevationModel): ElevationModel {
  const { columnCount, rowCount, elevationsM } = model;
  return {
    ...model,
    elevationsM: blurRows(blurRows(elevationsM, columnCount, rowCount), rowCount, columnCount),
  };
}
