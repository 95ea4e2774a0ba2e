import { UpgradeBanner } from '@/components/premium/UpgradeBanner';
import type { AdSlotProps } from '@/services/premiumServices';
import { useLocalizer } from '@/state/appContext';

/** The app's own banner for Premium. An ad network's banner would replace this component. */
export function PremiumAdSlot({ placement }: AdSlotProps) {
  const { t } = useLocalizer();
  return (
    <UpgradeBanner
      title={t('premium.name')}
      message={t(`premium.ads.${placement}`)}
      tag={t('premium.ads.tag')}
    />
  );
}
