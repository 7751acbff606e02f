import { createFakeBilling, FAKE_RECEIPT } from '../billing.fake';
import { persistFakeField } from '../persistFakeField';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test("the fake store's purchase survives a reload", async () => {
  const billing = createFakeBilling();
  await persistFakeField(billing.controls, 'ownership');
  await billing.purchase();

  const reloadedBilling = createFakeBilling();
  await persistFakeField(reloadedBilling.controls, 'ownership');

  expect(await reloadedBilling.restore()).toEqual(FAKE_RECEIPT);
});
