/** Half of a 60 Hz frame, which leaves time for the step that overruns it. */
const SLICE_DURATION_MS = 8;

/** A long computation that yields its progress (0 to 1) wherever it can be suspended. */
export type SlicedTask<Result> = Generator<number, Result, void>;

export interface SliceOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` without blocking the event loop. Rejects once `signal` is aborted. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
  while (!signal?.aborted) {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await yieldToEventLoop();
  }
  throw new Error('The task was cancelled: signal is aborted');
}

/** Runs `task` at once, blocking the event loop. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps the progress of `task` onto the range from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  startFraction: number,
  endFraction: number,
): SlicedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}
