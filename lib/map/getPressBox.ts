type ScreenPoint = [x: number, y: number];

/** Returns the top-left and bottom-right corners of the square around a press. */
export function getPressBox([x, y]: ScreenPoint, radius: number): [ScreenPoint, ScreenPoint] {
  return [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ];
}
