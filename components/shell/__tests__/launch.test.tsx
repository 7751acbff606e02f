import { advanceTime, renderApp } from '@/dev/testing/renderApp';
import * as decodeGraphModule from '@/lib/park/decodeGraph';
import * as decodeTrailGeometryModule from '@/lib/park/decodeTrailGeometry';
import * as buildNetworkModule from '@/lib/routing/buildNetwork';
import * as createSearchIndexModule from '@/lib/search/createSearchIndex';

import { ROUTING_PREPARATION_DELAY_MS } from '../usePrepareRouting';

// The app caches these results in module state, so the spies count calls over the whole file.
const decodeGraph = jest.spyOn(decodeGraphModule, 'decodeGraph');
const decodeTrailGeometry = jest.spyOn(decodeTrailGeometryModule, 'decodeTrailGeometry');
const buildNetwork = jest.spyOn(buildNetworkModule, 'buildNetwork');
const createSearchIndex = jest.spyOn(createSearchIndexModule, 'createSearchIndex');

test.each([false, true])(
  'the first map render needs no graph, trail geometry, router or search index (hasPass: %s)',
  async (hasPass) => {
    const app = await renderApp({ hasPass });

    expect(app.services.map.getFeatures('pois')).not.toHaveLength(0);
    expect(decodeGraph).not.toHaveBeenCalled();
    expect(decodeTrailGeometry).not.toHaveBeenCalled();
    expect(buildNetwork).not.toHaveBeenCalled();
    expect(createSearchIndex).not.toHaveBeenCalled();
  },
);

test('the router is prepared after launch, before a screen asks for it', async () => {
  await renderApp();
  await advanceTime(ROUTING_PREPARATION_DELAY_MS);

  expect(decodeGraph).toHaveBeenCalledTimes(1);
  expect(buildNetwork).toHaveBeenCalledTimes(1);
});

test('opening a trail decodes the geometry of that trail only', async () => {
  const app = await renderApp();
  await app.openSheet({ type: 'trail', trailId: 'haukankierros' });

  expect(decodeTrailGeometry).toHaveBeenCalledTimes(1);
});

test('the search index is built when Search opens', async () => {
  await renderApp({ url: '/search' });
  await advanceTime();

  expect(createSearchIndex).toHaveBeenCalledTimes(1);
});
