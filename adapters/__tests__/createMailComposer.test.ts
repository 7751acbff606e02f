import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { createMailComposer } from '../createMailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const DRAFT = { subject: 'Subject', body: 'Body' };
const ADDRESS = 'feedback@example.org';

beforeEach(() => jest.resetAllMocks());

it('opens a draft to the configured address', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  expect(await createMailComposer(ADDRESS).composeFeedback(DRAFT)).toBe('opened');
  expect(composeAsync).toHaveBeenCalledWith({ ...DRAFT, recipients: [ADDRESS] });
});

it('opens nothing on a phone without a mail app', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  expect(await createMailComposer(ADDRESS).composeFeedback(DRAFT)).toBe('no_mail_app');
  expect(composeAsync).not.toHaveBeenCalled();
});

it('opens nothing without an address', async () => {
  expect(await createMailComposer('').composeFeedback(DRAFT)).toBe('no_address');
  expect(composeAsync).not.toHaveBeenCalled();
});
