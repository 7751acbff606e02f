import { createDeviceServices } from '@/adapters/createDeviceServices';
import { createStoreBilling } from '@/adapters/createStoreBilling';

import { registerApp } from './registerApp';

registerApp(createDeviceServices(createStoreBilling()));
