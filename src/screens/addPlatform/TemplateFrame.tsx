import { randomUUID } from 'expo-crypto';
import { useState, type PropsWithChildren } from 'react';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SourceFeeList } from '@/components/pricing/SourceFeeList';
import { parseLocalDay } from '@/logic/dateRange';
import { MARKETPLACE_TEMPLATES, TEMPLATE_CURRENCY } from '@/logic/marketplaces/templates';
import type { MarketplaceId } from '@/logic/records/enums';
import type { FeeSchedule } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';

import { TemplateSource } from '../platformEditor/TemplateSource';
import { useSaveProfile } from '../platformEditor/useSaveProfile';

interface TemplateFrameProps extends PropsWithChildren {
  marketplaceId: MarketplaceId;
  /** Null while an answer is missing or invalid. */
  fees: FeeSchedule | null;
  /** Distinguishes two profiles of one marketplace. */
  nameSuffix?: string;
}

/** `children` are the marketplace's questions. */
export function TemplateFrame({ marketplaceId, fees, nameSuffix, children }: TemplateFrameProps) {
  const { t } = useLocalizer();
  const template = MARKETPLACE_TEMPLATES[marketplaceId];
  const [id] = useState(randomUUID);
  const saveAction = useSaveProfile(null, () => navigateBack('/platforms'));
  const identity = {
    name: nameSuffix ? `${template.name} ${nameSuffix}` : template.name,
    badgeColor: template.badgeColor,
  };

  function addProfile() {
    if (!fees) return;
    const feesCheckedAt = parseLocalDay(template.checkedOn).getTime();
    saveAction.run({
      ...identity,
      id,
      currency: TEMPLATE_CURRENCY,
      fees,
      marketplaceId,
      feesCheckedAt,
    });
  }

  return (
    <Screen
      title={template.name}
      footer={
        <Button
          label={t('templates.add', { name: template.name })}
          isDisabled={!fees}
          isBusy={saveAction.isRunning}
          onPress={addProfile}
        />
      }
    >
      {children}
      {fees && (
        <Section title={t('templates.fees')} footnote={t(`templates.${marketplaceId}.note`)}>
          <Card>
            <SourceFeeList
              source={{ type: 'platform', ...identity, fees }}
              currency={TEMPLATE_CURRENCY}
            />
          </Card>
        </Section>
      )}
      <TemplateSource marketplaceId={marketplaceId} />
    </Screen>
  );
}
