import type { PropsWithChildren, ReactElement } from 'react';

import { createAsyncStorage } from '@/adapters/createAsyncStorage';
import type { Services } from '@/lib/services/Services';
import { registerApp } from '@/registerApp';

import { createFakeServices } from '../createFakeServices';
import { persistFakeField } from '../persistFakeField';
import { createFakeStorage } from '../storage.fake';
import { applyTestFontScale } from './applyTestFontScale';
import { createPreviewDocuments } from './createPreviewDocuments';
import { createPreviewMapAssets } from './createPreviewMapAssets';
import { exposeTestHandle } from './exposeTestHandle';
import { PreviewFrame } from './PreviewFrame';
import { PreviewMapView } from './PreviewMapView';

const fakes = {
  ...createFakeServices(),
  documents: createPreviewDocuments(),
  storage: createFakeStorage(createAsyncStorage()),
};
const services: Services = {
  ...fakes,
  mapAssets: createPreviewMapAssets(),
  MapView: PreviewMapView,
};
void persistFakeField(fakes.billing.controls, 'ownership');
void persistFakeField(fakes.offlinePacks.controls, 'packs');
exposeTestHandle(fakes, services);
applyTestFontScale();

function Frame({ children }: PropsWithChildren): ReactElement {
  return <PreviewFrame fakes={fakes}>{children}</PreviewFrame>;
}

registerApp(services, Frame);
