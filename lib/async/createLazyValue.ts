import { runToCompletion, type SlicedTask } from './runInSlices';

/** A value that is computed once: in slices ahead of its first use, at that use, or partly both. */
export interface LazyValue<Value> {
  /** Returns the value, and first finishes at once whatever `prepareValue` has not done. */
  getValue(): Value;
  prepareValue(): SlicedTask<Value>;
}

export function createLazyValue<Value>(createTask: () => SlicedTask<Value>): LazyValue<Value> {
  let task: SlicedTask<Value> | undefined;
  let step: IteratorResult<number, Value> = { done: false, value: 0 };

  function* prepareValue(): SlicedTask<Value> {
    task ??= createTask();
    while (!step.done) {
      step = task.next();
      if (!step.done) yield step.value;
    }
    return step.value;
  }

  return {
    getValue: () => (step.done ? step.value : runToCompletion(prepareValue())),
    prepareValue,
  };
}
