import { useLocalizer } from '@/state/appContext';
import { useUpdateSettings } from '@/state/useSettings';

import { Chip, ChipGroup } from '../controls/Chip';
import { Card } from '../layout/Card';
import { Column } from '../layout/Stack';
import { Text } from '../text/Text';

const ANSWERS = ['granted', 'denied'] as const;

export function AdConsentCard() {
  const { t } = useLocalizer();
  const updateSettings = useUpdateSettings();
  return (
    <Card testID="ad-consent">
      <Column gap="xxs">
        <Text isStrong>{t('premium.consent.question')}</Text>
        <Text variant="footnote" tone="secondary">
          {t('premium.consent.detail')}
        </Text>
        <ChipGroup label={t('premium.consent.question')}>
          {ANSWERS.map((adsConsent) => (
            <Chip
              key={adsConsent}
              role="button"
              isSelected={false}
              label={t(`premium.consent.${adsConsent}`)}
              onPress={() => updateSettings({ adsConsent })}
            />
          ))}
        </ChipGroup>
      </Column>
    </Card>
  );
}
