import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../../createFakeServices';

/** Shows the latest request that a phone would hand to another app. */
export function HandoffSection({ fakes }: { fakes: FakeServices }): ReactElement {
  const { openedUrls, openedWebPages } = useStore(fakes.links.controls);
  return (
    <fieldset>
      <legend>Handed to other apps</legend>
      <p>Link: {openedUrls.at(-1) ?? 'none'}</p>
      <p>Web page: {openedWebPages.at(-1) ?? 'none'}</p>
    </fieldset>
  );
}
