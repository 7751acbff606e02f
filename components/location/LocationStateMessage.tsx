import type { ReactElement } from 'react';

import { Note } from '@/components/ui/Note';

import { useLocationNotice } from './useLocationNotice';

/** Says why there is no current position and what to do about it. Renders nothing otherwise. */
export function LocationStateMessage(): ReactElement | null {
  const notice = useLocationNotice();
  return notice && <Note {...notice} />;
}
