import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPass } from '@/components/pass/useHasPass';
import { useRequirePass } from '@/components/pass/useRequirePass';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

import { DraftRow } from './DraftRow';
import { ImportErrorMessage } from './ImportErrorMessage';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportProgress } from './ImportProgress';
import { TrackChoice } from './TrackChoice';
import { useGpxImport } from './useGpxImport';

export function ImportGpxScreen(): ReactElement {
  const { t } = useTranslation(['gpx', 'common']);
  const hasPass = useHasPass();
  const requirePass = useRequirePass();
  const { state, pickFile, chooseTrack, cancel } = useGpxImport();

  if (state.status === 'reading' || state.status === 'matching') {
    return (
      <Screen
        title={t('import')}
        actions={<Button variant="secondary" label={t('common:cancel')} onPress={cancel} />}
      >
        <ImportProgress {...state} />
      </Screen>
    );
  }

  const isFirstFile = state.status === 'idle' || state.status === 'picking';
  const pickLabel = t(isFirstFile ? 'chooseFile' : 'chooseAnotherFile');
  return (
    <Screen
      title={t('import')}
      actions={
        <Button
          variant={state.status === 'choosing' ? 'secondary' : 'primary'}
          icon={hasPass ? 'folder-open-outline' : 'lock-closed'}
          label={hasPass ? pickLabel : t('common:unlockWithPass')}
          isLoading={state.status === 'picking'}
          onPress={() => requirePass(pickFile)}
        />
      }
    >
      {isFirstFile && <DraftRow />}
      {isFirstFile && <ImportIntroduction />}
      {state.status === 'failed' && (
        <ImportErrorMessage error={state.error} fileName={state.fileName} />
      )}
      {state.status === 'choosing' && (
        <TrackChoice
          file={state.file}
          onChoose={(track) => requirePass(() => chooseTrack(state.file, track))}
        />
      )}
    </Screen>
  );
}
