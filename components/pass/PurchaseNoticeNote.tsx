import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import type { Tone } from '@/components/ui/tones';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { PurchaseNotice } from '@/lib/stores/purchaseStore';

const APPEARANCES: Record<PurchaseNotice, { icon: IconName; tone: Tone }> = {
  unreachable: { icon: 'cloud-offline-outline', tone: 'error' },
  pending: { icon: 'time-outline', tone: 'warning' },
  already_owned: { icon: 'information-circle-outline', tone: 'warning' },
  cancelled: { icon: 'information-circle-outline', tone: 'neutral' },
  not_found: { icon: 'information-circle-outline', tone: 'neutral' },
};

export function PurchaseNoticeNote({ notice }: { notice: PurchaseNotice }): ReactElement {
  const { t } = useTranslation('pass');
  const title = t(`notices.${notice}.title`);

  useAnnouncement(title);

  return <Note {...APPEARANCES[notice]} title={title} text={t(`notices.${notice}.text`)} />;
}
