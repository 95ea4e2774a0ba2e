import { useLocalizer } from '@/state/appContext';

import { Column, Row } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const BENEFITS = ['structures', 'compare', 'noAds'] as const;

export function BenefitList() {
  const { t } = useLocalizer();
  return (
    <Column gap="sm">
      {BENEFITS.map((benefit) => (
        <Row key={benefit} gap="sm" align="flex-start">
          <Icon name="checkmark-circle" size={20} tone="green" />
          <Column isFlexible>
            <Text>{t(`premium.benefits.${benefit}`)}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
