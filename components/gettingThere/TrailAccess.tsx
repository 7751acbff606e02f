import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { Trail } from '@/lib/park/types';
import { sheetStore } from '@/lib/stores/sheetStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { ApproachList } from './ApproachList';

/** The way to a trail's start, for its sheet. */
export function TrailAccess({ trail }: { trail: Trail }): ReactElement {
  const { t } = useTranslation('gettingThere');
  const pushSheet = useAppStore(sheetStore, (state) => state.pushSheet);
  return (
    <Section title={t('toTheStart')}>
      <ApproachList
        destination={trail.geometry[0]}
        onPressPoi={({ id }) => pushSheet({ type: 'poi', poiId: id })}
      />
    </Section>
  );
}
