import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigation';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { entitlementStore } from '@/lib/stores/entitlementStore';
import { useAppStore } from '@/lib/stores/useAppStore';
import { SHEET_GUTTER, SPACING } from '@/lib/theme/layout';

import { EntitlementNote } from './EntitlementNote';
import { PassBenefits } from './PassBenefits';
import { PassHero } from './PassHero';
import { PassOffer } from './PassOffer';

/** The hero takes the height that the text leaves, but always clears the close button. */
const MIN_HERO_HEIGHT = 72;

/** Below this height times the font scale, the offer precedes the benefits, so that it shows. */
const MIN_TALL_SCREEN_HEIGHT = 740;

export function PassScreen(): ReactElement {
  const { t } = useTranslation('pass');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenShort = useIsShortScreen(MIN_TALL_SCREEN_HEIGHT * PixelRatio.getFontScale());
  const entitlement = useAppStore(entitlementStore, (state) => state.entitlement);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > MIN_HERO_HEIGHT / 2)}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <View style={[styles.hero, { minHeight: insets.top + MIN_HERO_HEIGHT }]}>
          <PassHero />
        </View>
        <View style={styles.body}>
          <View>
            <AppText variant="eyebrow" color="accentText">
              {t('eyebrow')}
            </AppText>
            <AppText role="heading" variant="display" style={styles.headline}>
              {t('headline')}
            </AppText>
          </View>
          {!isScreenShort && (
            <View style={styles.benefits}>
              <PassBenefits />
            </View>
          )}
          <View style={styles.actions}>
            <EntitlementNote entitlement={entitlement} />
            {entitlement.state === 'active' ? (
              <Button label={t('done')} onPress={navigateBack} />
            ) : (
              <PassOffer entitlement={entitlement} />
            )}
          </View>
          {isScreenShort && <PassBenefits />}
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
      <View style={[styles.close, { top: insets.top + SPACING.sm }]}>
        <IconButton
          variant="floating"
          icon="close"
          label={t('close', { ns: 'common' })}
          onPress={navigateBack}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  body: { paddingHorizontal: SHEET_GUTTER, gap: SPACING.md },
  headline: { lineHeight: 41 },
  benefits: { marginBottom: SPACING.md },
  actions: { gap: SPACING.md },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  close: { position: 'absolute', right: SPACING.md },
}));
