import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { navigateBack } from '@/components/ui/navigation';
import { canStartTrial, type Entitlement } from '@/lib/entitlement/entitlement';
import { useIsOnline } from '@/lib/stores/deviceStore';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { purchaseStore } from '@/lib/stores/purchaseStore';
import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SPACING } from '@/lib/theme/layout';

import { PurchaseNoticeNote } from './PurchaseNoticeNote';

/** Buy, the trial and Restore, with the outcome of the latest store request. */
export function PassOffer({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation('pass');
  const isOnline = useIsOnline();
  const { product, operation, notice, loadProduct, buyPass, restorePass } = useAppStore(
    purchaseStore,
    (state) => state,
  );
  const startTrial = useAppStore(entitlementStore, (state) => state.startTrial);
  const showToast = useAppStore(toastStore, (state) => state.showToast);

  // Runs again when the connection changes, so that the price appears by itself.
  useEffect(() => {
    void loadProduct();
  }, [isOnline, loadProduct]);

  const hasTrialOffer = canStartTrial(entitlement);
  const isBusy = operation !== null;
  // Offline, the price cannot arrive, so the trial does not wait for it.
  const isTrialDisabled = operation === 'product' ? isOnline : isBusy;

  function handleStartTrial(): void {
    void startTrial();
    playSuccessHaptic();
    showToast({ message: t('trialStarted') });
    navigateBack();
  }

  function getPrimaryLabel(): string {
    if (operation === 'purchase') return t('purchasing');
    if (product) return t('buy', { price: product.price });
    return t(operation === 'product' ? 'loadingPrice' : 'reloadPrice');
  }

  return (
    <>
      {notice && <PurchaseNoticeNote notice={notice} />}
      <Button
        label={getPrimaryLabel()}
        isLoading={operation === 'product' || operation === 'purchase'}
        isDisabled={operation === 'restore'}
        onPress={() => void (product ? buyPass() : loadProduct())}
      />
      {hasTrialOffer && (
        <Button
          variant="secondary"
          label={t('startTrial')}
          isDisabled={isTrialDisabled}
          onPress={handleStartTrial}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.terms}>
        {hasTrialOffer ? `${t('trialTerms')} ${t('purchaseTerms')}` : t('purchaseTerms')}
      </AppText>
      <Button
        variant="text"
        label={t('restore')}
        isLoading={operation === 'restore'}
        isDisabled={isBusy && operation !== 'restore'}
        onPress={() => void restorePass()}
        style={styles.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  restore: { marginTop: -SPACING.sm },
});
