import { Redirect, router, type Href } from 'expo-router';

import { ListRow } from '@/components/controls/ListRow';
import { RowGroup } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SourceBadge } from '@/components/pricing/SourceBadge';
import { MARKETPLACE_TEMPLATES, TEMPLATE_CURRENCY } from '@/logic/marketplaces/templates';
import { MARKETPLACE_IDS } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';
import { useSettings } from '@/state/useSettings';

import { NEW_PROFILE_ID } from '../platformEditor/PlatformEditorScreen';

const BLANK_EDITOR_HREF: Href = { pathname: '/platform/[id]', params: { id: NEW_PROFILE_ID } };

// Each choice replaces this screen, so saving returns to the screen that opened it.
export function AddPlatformScreen() {
  const { t, formatDate } = useLocalizer();
  const { currency } = useSettings();
  if (currency !== TEMPLATE_CURRENCY) return <Redirect href={BLANK_EDITOR_HREF} />;

  return (
    <Screen title={t('platforms.add')}>
      <Section title={t('templates.listTitle')} footnote={t('templates.listNote')}>
        <RowGroup>
          {MARKETPLACE_IDS.map((marketplaceId) => {
            const template = MARKETPLACE_TEMPLATES[marketplaceId];
            return (
              <ListRow
                key={marketplaceId}
                leading={<SourceBadge source={template} size="large" />}
                title={template.name}
                subtitle={t('platforms.lastChecked', { date: formatDate(template.checkedOn) })}
                onPress={() =>
                  router.replace({
                    pathname: '/platform/template/[marketplaceId]',
                    params: { marketplaceId },
                  })
                }
              />
            );
          })}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('templates.blank')}
          subtitle={t('templates.blankDetail')}
          onPress={() => router.replace(BLANK_EDITOR_HREF)}
        />
      </RowGroup>
    </Screen>
  );
}
