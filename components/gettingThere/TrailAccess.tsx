import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { Trail } from '@/lib/park/types';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { ApproachList } from './ApproachList';

/** The way to a trail's start, for its sheet. */
export function TrailAccess({ trail }: { trail: Trail }): ReactElement | null {
  const { t } = useTranslation('gettingThere');
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  // This section is below the fold and needs the router, so it renders after the sheet's first frame.
  const isReady = useDeferredValue(true, false);
  if (!isReady) return null;
  return (
    <Section title={t('toTheStart')}>
      <ApproachList
        destination={trail.geometry[0]}
        onPressPoi={({ id }) => pushSheet({ type: 'poi', poiId: id })}
      />
    </Section>
  );
}
