import { Separator } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { BenefitList } from '@/components/premium/BenefitList';
import { PremiumCard } from '@/components/premium/PremiumCard';
import { BrandMark } from '@/components/text/BrandMark';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';

export function PaywallHero({ headline }: { headline: string }) {
  const { t } = useLocalizer();
  return (
    <PremiumCard>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text tone="blue" isStrong>
            {t('premium.name')}
          </Text>
          <Text role="heading" aria-level={2} variant="headline">
            {headline}
          </Text>
        </Column>
        <BrandMark size={72} />
      </Row>
      <Separator />
      <BenefitList />
    </PremiumCard>
  );
}
