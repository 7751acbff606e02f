import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldScreen, type FieldValidation } from '@/components/ui/FieldScreen';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { getRecordEditor } from '@/lib/saved/getRecordEditor';
import {
  findNameProblem,
  getNameLength,
  getUniqueName,
  MAX_NAME_LENGTH,
  normalizeName,
} from '@/lib/saved/savedName';
import { useServices } from '@/lib/services/ServicesContext';

import { useSavedEntries } from './useSavedEntries';

export function RenameScreen(): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const services = useServices();
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  const entries = useSavedEntries();

  const { entry, takenNames } = useMemo(() => {
    const entriesOfKind = entries.filter((candidate) => candidate.kind === kind);
    return {
      entry: entriesOfKind.find((candidate) => candidate.id === id),
      takenNames: new Set(
        entriesOfKind.filter((other) => other.id !== id).map((other) => other.name),
      ),
    };
  }, [entries, kind, id]);

  if (!entry) {
    return (
      <Screen title={t('name.title')}>
        <StateMessage
          icon="bookmark-outline"
          text={t('gone')}
          action={{ label: t('common:close'), onPress: navigateBack }}
        />
      </Screen>
    );
  }

  const editor = getRecordEditor(services, entry.kind);

  function getHint(text: string): string {
    return takenNames.has(normalizeName(text))
      ? t('name.taken', { name: getUniqueName(text, takenNames) })
      : t('name.count', { length: getNameLength(text), max: MAX_NAME_LENGTH });
  }

  function validateName(text: string): FieldValidation {
    const problem = findNameProblem(text);
    if (!problem) return { save: () => editor.renameRecord(id, text) };
    return { error: t(`name.${problem}`, { length: getNameLength(text), max: MAX_NAME_LENGTH }) };
  }

  return (
    <FieldScreen
      title={t('name.title')}
      label={t('name.label')}
      initialText={entry.name}
      getHint={getHint}
      validateText={validateName}
    />
  );
}
