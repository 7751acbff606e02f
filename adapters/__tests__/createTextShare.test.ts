import { Platform, Share } from 'react-native';

import { createTextShare } from '../createTextShare';

const CONTENT = { title: 'My position', message: '60.30750, 24.49917' };

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', Share.sharedAction, 'shared'],
  ['ios', Share.dismissedAction, 'dismissed'],
  ['android', Share.sharedAction, 'unconfirmed'],
] as const)('on %s, reports %s as %s', async (platform, action, expectedResult) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await createTextShare().shareText(CONTENT)).toBe(expectedResult);
});

it('passes the text as message, the only field that both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await createTextShare().shareText(CONTENT);
  expect(share.mock.calls[0][0]).toEqual(CONTENT);
});
