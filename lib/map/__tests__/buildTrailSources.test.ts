import { createExpression } from '@maplibre/maplibre-gl-style-spec';

import { buildAllMapSources } from '@/dev/testing/buildAllMapSources';

const LANE_PAINT: Record<string, unknown> = buildAllMapSources({})
  .flatMap(({ layers }) => layers)
  .find(({ id }) => id === 'marked-trails')!.paint!;

function evaluatePaint(name: string, zoom: number, properties: Record<string, number>): number {
  const expression = createExpression(LANE_PAINT[name], name);
  if (expression.result === 'error') throw new Error(`Paint property ${name} is invalid`);
  return expression.value.evaluate({ zoom }, { type: 'LineString', properties });
}

test.each([12.5, 14, 17])('trails on one path have a gap between them at zoom %d', (zoom) => {
  const firstOffset = evaluatePaint('line-offset', zoom, { width: 0.48, offset: 0.48 });
  const secondOffset = evaluatePaint('line-offset', zoom, { width: 0.48, offset: 0.96 });
  const width = evaluatePaint('line-width', zoom, { width: 0.48 });
  expect(secondOffset - firstOffset - width).toBeGreaterThan(0.5);
});

test('a lone trail stays on its path', () => {
  expect(evaluatePaint('line-offset', 14, { width: 1, offset: 0 })).toBe(0);
});
