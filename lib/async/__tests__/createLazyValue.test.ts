import { createLazyValue } from '../createLazyValue';
import { runToCompletion } from '../runInSlices';

function createCountedValue() {
  const onStep = jest.fn();
  const lazyValue = createLazyValue(function* () {
    for (let index = 0; index < 4; index++) {
      onStep();
      yield index / 4;
    }
    return { name: 'result' };
  });
  return { lazyValue, onStep };
}

test('computes nothing before the first use', () => {
  expect(createCountedValue().onStep).not.toHaveBeenCalled();
});

test('returns the same object on every call', () => {
  const { lazyValue } = createCountedValue();
  expect(lazyValue.getValue()).toBe(lazyValue.getValue());
});

test('getValue repeats no step of a suspended preparation', () => {
  const { lazyValue, onStep } = createCountedValue();
  lazyValue.prepareValue().next();
  lazyValue.getValue();
  expect(onStep).toHaveBeenCalledTimes(4);
});

test('a suspended preparation ends with the value that getValue computed meanwhile', () => {
  const { lazyValue } = createCountedValue();
  const preparation = lazyValue.prepareValue();
  preparation.next();
  const value = lazyValue.getValue();
  expect(runToCompletion(preparation)).toBe(value);
});
