import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '@/dev/createFakeServices';
import { createFormatter } from '@/lib/i18n/createFormatter';

const { formatTime } = createFormatter('en');

/** Shows the latest requests that a phone would hand to other apps, and pending notifications. */
export function HandoffSection({ fakes }: { fakes: FakeServices }): ReactElement {
  const { openedUrls, openedWebPages, systemSettingsOpenCount } = useStore(fakes.links.controls);
  const serviceSettingsOpenCount = useStore(
    fakes.location.controls,
    (state) => state.serviceSettingsOpenCount,
  );
  const { messages } = useStore(fakes.textShare.controls);
  const draft = useStore(fakes.mail.controls).drafts.at(-1);
  const { pendingNotifications } = useStore(fakes.notifications.controls);
  const notificationTexts = pendingNotifications.map(
    ({ deliveryTime, title, body }) => `${formatTime(deliveryTime)} ${title}\n${body}`,
  );
  const rows = {
    Link: openedUrls.at(-1),
    'Web page': openedWebPages.at(-1),
    'Shared text': messages.at(-1),
    Mail: draft && `${draft.subject}\n${draft.body.trim()}`,
    'Scheduled notifications': notificationTexts.join('\n'),
    'System settings opened': `${systemSettingsOpenCount + serviceSettingsOpenCount}×`,
  };

  return (
    <fieldset>
      <legend>Handed to other apps</legend>
      {Object.entries(rows).map(([label, text]) => (
        <p key={label} style={{ whiteSpace: 'pre-line' }}>
          <b>{label}:</b> {text || 'none'}
        </p>
      ))}
    </fieldset>
  );
}
