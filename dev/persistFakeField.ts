import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

/** Keeps one field of a fake's controls across reloads, as the real service would keep it. */
export async function persistFakeField<State>(
  controls: StoreApi<State>,
  field: keyof State & string,
): Promise<void> {
  const key = `fake:${field}`;
  const storedJson = await AsyncStorage.getItem(key);
  if (storedJson !== null)
    controls.setState({ ...controls.getState(), [field]: JSON.parse(storedJson) });

  controls.subscribe((state, previous) => {
    if (state[field] !== previous[field])
      void AsyncStorage.setItem(key, JSON.stringify(state[field]));
  });
}
