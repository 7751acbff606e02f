import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatCoordinates } from '@/lib/geo/formatCoordinates';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { UNDO_TIMEOUT_MS } from '@/lib/saved/createRecordEditor';
import { shareLogStore } from '@/lib/stores/shareLogStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

/** Memoised, because the screen around it re-renders with every location update. */
export const ShareHistory = memo(function ShareHistory(): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatDate, formatTime } = useFormatter();
  const entries = useAppStore(shareLogStore, (state) => state.entries);
  const clearEntries = useAppStore(shareLogStore, (state) => state.clearEntries);
  const showToast = useAppStore(toastStore, (state) => state.showToast);

  function clearHistory(): void {
    const restoreEntries = clearEntries();
    showToast({
      message: t('history.cleared'),
      action: { label: t('history.undo'), onPress: restoreEntries },
      durationMs: UNDO_TIMEOUT_MS,
    });
  }

  return (
    <Section title={t('history.title')}>
      {entries.length === 0 ? (
        <AppText variant="support" color="textSecondary">
          {t('history.empty')}
        </AppText>
      ) : (
        <>
          <ListCard>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                title={formatCoordinates(entry)}
                subtitle={`${formatDate(new Date(entry.sharedAt))}, ${formatTime(new Date(entry.sharedAt))}`}
                value={entry.completed ? t('history.completed') : undefined}
              />
            ))}
          </ListCard>
          <Button variant="text" label={t('history.clear')} onPress={clearHistory} />
        </>
      )}
    </Section>
  );
});
