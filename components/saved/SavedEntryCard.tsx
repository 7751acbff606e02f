import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useShowSheet } from '@/components/ui/useShowSheet';
import { getEntrySheet, type SavedEntry } from '@/lib/saved/savedEntries';
import { SPACING } from '@/lib/theme/layout';

import { SavedEntryThumbnail } from './SavedEntryThumbnail';
import { useEntrySummary } from './useEntrySummary';
import { useSavedActions } from './useSavedActions';

function EntryCard({ entry }: { entry: SavedEntry }): ReactElement {
  const { t } = useTranslation('saved');
  const { openRename, deleteWithUndo } = useSavedActions();
  const showSheet = useShowSheet();
  const summary = useEntrySummary(entry);
  const [isExpanded, setIsExpanded] = useState(false);
  const kindLabel = t(`kinds.${entry.kind}`);
  const sheet = getEntrySheet(entry);

  function renameEntry(): void {
    setIsExpanded(false);
    openRename(entry);
  }

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          aria-label={`${entry.name}, ${kindLabel}, ${summary}`}
          accessibilityHint={t('openHint')}
          disabled={sheet === null}
          onPress={() => sheet && showSheet(sheet)}
          style={styles.body}
        >
          <SavedEntryThumbnail entry={entry} />
          <View style={styles.texts}>
            <AppText variant="eyebrow" color="textMuted">
              {kindLabel}
            </AppText>
            <AppText variant="heading" style={styles.name}>
              {entry.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
          label={t('optionsFor', { name: entry.name })}
          isSelected={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <>
          <Divider />
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                isCompact
                variant="secondary"
                icon="material:pencil-outline"
                label={t('rename')}
                onPress={renameEntry}
              />
              <Button
                isCompact
                variant="danger"
                icon="trash-outline"
                label={t('delete')}
                onPress={() => deleteWithUndo(entry)}
              />
            </ButtonRow>
          </View>
        </>
      )}
    </Card>
  );
}

/** Entries are rebuilt on every edit, but the fields of an unchanged one keep their identity. */
export const SavedEntryCard = memo(EntryCard, (previous, next) =>
  shallow(previous.entry, next.entry),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, minHeight: 88, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, paddingVertical: SPACING.md, justifyContent: 'center' },
  name: { fontSize: 21, lineHeight: 25 },
  actions: { padding: SPACING.sm },
});
