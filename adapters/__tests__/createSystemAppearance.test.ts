import { Appearance } from 'react-native';

import { createSystemAppearance } from '../createSystemAppearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('the appearance %s sets the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  createSystemAppearance().setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
