import { Button } from '@/components/controls/Button';
import { useOpenUrl } from '@/components/controls/useOpenUrl';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ValueRow } from '@/components/layout/ValueRow';
import { Text } from '@/components/text/Text';
import { MARKETPLACE_TEMPLATES } from '@/logic/marketplaces/templates';
import type { MarketplaceId } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';

export function TemplateSource({ marketplaceId }: { marketplaceId: MarketplaceId }) {
  const { t, formatDate } = useLocalizer();
  const openUrl = useOpenUrl();
  const { effectiveFrom, checkedOn, transcribedIn, officialPage } =
    MARKETPLACE_TEMPLATES[marketplaceId];
  return (
    <Section title={t('templates.source')}>
      <Card>
        {effectiveFrom && (
          <ValueRow label={t('templates.effectiveFrom')} value={formatDate(effectiveFrom)} />
        )}
        <ValueRow label={t('templates.checkedOn')} value={formatDate(checkedOn)} />
        <Text variant="footnote" tone="secondary">
          {t('templates.transcribedIn', { sources: transcribedIn.join(', ') })}
        </Text>
        {officialPage && (
          <Button
            variant="plain"
            icon="open-outline"
            label={t('templates.officialPage')}
            onPress={() => openUrl(officialPage)}
          />
        )}
      </Card>
    </Section>
  );
}
