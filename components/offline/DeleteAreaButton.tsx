import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { offlineAreaStore } from '@/lib/stores/offlineAreaStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import type { TileProviderId } from '@/lib/tiles/tileProviders';

interface DeleteAreaButtonProps {
  areaId: TileProviderId;
  isDisabled: boolean;
}

/** Asks first, because a deleted area cannot be downloaded again without a connection. */
export function DeleteAreaButton({ areaId, isDisabled }: DeleteAreaButtonProps): ReactElement {
  const { t } = useTranslation('offline');
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');
  const deleteArea = useAppStore(offlineAreaStore, (state) => state.deleteArea);
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  useAnnouncement(step === 'confirming' ? t('deleteQuestion') : null);

  async function confirmDeletion(): Promise<void> {
    setStep('deleting');
    if (await deleteArea(areaId)) return;
    setStep('idle');
    showToast({ message: t('deleteFailed') });
  }

  if (step === 'idle' || isDisabled) {
    return (
      <Button
        variant="secondary"
        isCompact
        icon="trash-outline"
        isDisabled={isDisabled}
        label={t('delete')}
        accessibilityLabel={`${t('delete')}: ${t(`areas.${areaId}.name`)}`}
        onPress={() => setStep('confirming')}
      />
    );
  }
  return (
    <>
      <AppText variant="support" color="textSecondary">
        {t('deleteQuestion')}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('keep')}
          isDisabled={step === 'deleting'}
          onPress={() => setStep('idle')}
        />
        <Button
          variant="danger"
          isCompact
          label={t('delete')}
          isLoading={step === 'deleting'}
          onPress={() => void confirmDeletion()}
        />
      </ButtonRow>
    </>
  );
}
