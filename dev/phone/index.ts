import { createDeviceServices } from '@/adapters/createDeviceServices';
import { registerApp } from '@/registerApp';

import { createFakeBilling } from '../billing.fake';
import { persistFakeField } from '../persistFakeField';

const billing = createFakeBilling();
void persistFakeField(billing.controls, 'ownership');

registerApp(createDeviceServices(billing));
