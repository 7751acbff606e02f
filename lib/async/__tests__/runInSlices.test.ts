import { runInSlices, scaleProgress, type SlicedTask } from '../runInSlices';

/** A task of ten steps, each of which takes 5 ms of the fake clock. */
function* createTask(): SlicedTask<string> {
  for (let step = 0; step < 10; step++) {
    now += 5;
    yield step / 10;
  }
  return 'result';
}

let now = 0;
beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => now));
afterEach(() => jest.restoreAllMocks());

test('reports progress between slices and resolves to the result', async () => {
  const onProgress = jest.fn();
  await expect(runInSlices(createTask(), { onProgress })).resolves.toBe('result');
  expect(onProgress.mock.calls.flat()).toEqual([0.1, 0.3, 0.5, 0.7, 0.9]);
});

test('stops at the next slice once the signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    runInSlices(createTask(), { onProgress, signal: controller.signal }),
  ).rejects.toThrow('cancelled');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('scaleProgress maps progress onto its range', () => {
  const fractions = [...scaleProgress(createTask(), 0.5, 1)];
  expect([fractions[0], fractions[5]]).toEqual([0.5, 0.75]);
});
