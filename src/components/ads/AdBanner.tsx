import { StyleSheet, View } from 'react-native';

import type { AdSlotProps } from '@/services/premiumServices';
import { useServices } from '@/state/appContext';
import { useIsPremium } from '@/state/premium/useIsPremium';
import { useSettings } from '@/state/useSettings';

import { AdConsentCard } from './AdConsentCard';

/** Shows a free seller the consent question until it is answered, and then an ad if granted. */
export function AdBanner({ placement }: AdSlotProps) {
  const { AdSlot } = useServices();
  const { adsConsent } = useSettings();
  const isPremium = useIsPremium();
  if (isPremium || adsConsent === 'denied') return null;
  if (adsConsent === 'unknown') return <AdConsentCard />;
  return (
    <View testID="ad-banner" style={styles.slot}>
      <AdSlot placement={placement} />
    </View>
  );
}

// The height is reserved, so that a banner that loads late moves no content.
const styles = StyleSheet.create({ slot: { minHeight: 80 } });
