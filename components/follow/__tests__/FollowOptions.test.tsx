import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeServices } from '@/dev/createFakeServices';
import { LINE } from '@/dev/testing/followFixtures';
import { i18n } from '@/lib/i18n/i18n';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { followStore } from '@/lib/stores/followStore';

import { FollowOptions } from '../FollowOptions';

jest.mock('@/components/ui/useIsNarrowScreen', () => ({ useIsNarrowScreen: () => false }));

test('the switch shows a press before the deferred state arrives', async () => {
  const services = createFakeServices();
  const store = followStore.getStore(services);
  store.getState().startFollowing({ name: 'Line', path: LINE });
  await renderAsync(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <FollowOptions state={store.getState().current} turnaround={null} />
      </I18nextProvider>
    </ServicesContext>,
  );

  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect(screen.getByRole('switch')).toBeChecked();
});
