import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/createFakeServices';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { viewportStore } from '@/lib/stores/viewportStore';

import { useViewportValue } from '../useViewportValue';

const selectZoom = ({ zoom }) => zoom;

test('the value follows the camera without a render', () => {
  const services = createFakeServices();
  const useZoom = jest.fn(useViewportValue);
  const { result } = renderHook(() => useZoom(selectZoom), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  act(() => viewportStore.getStore(services).setState({ zoom: 13.5 }));

  expect(result.current.get()).toBe(13.5);
  expect(useZoom).toHaveBeenCalledTimes(1);
});
