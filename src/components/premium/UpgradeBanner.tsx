import { router } from 'expo-router';

import { Touchable } from '../controls/Touchable';
import { StatusTag } from '../feedback/StatusTag';
import { Column, Row } from '../layout/Stack';
import { BrandMark } from '../text/BrandMark';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

import { PremiumCard } from './PremiumCard';

interface UpgradeBannerProps {
  title: string;
  message: string;
  tag?: string;
}

/** Opens the Paywall. */
export function UpgradeBanner({ title, message, tag }: UpgradeBannerProps) {
  return (
    <Touchable onPress={() => router.navigate('/paywall')}>
      <PremiumCard>
        <Row>
          <BrandMark size={48} />
          <Column gap="xxs" isFlexible>
            <Row gap="sm" isWrapping>
              <Text variant="title">{title}</Text>
              {tag !== undefined && <StatusTag accent="blue" label={tag} />}
            </Row>
            <Text variant="footnote" tone="secondary">
              {message}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </Row>
      </PremiumCard>
    </Touchable>
  );
}
