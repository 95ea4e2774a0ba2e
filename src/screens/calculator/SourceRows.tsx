import { router } from 'expo-router';
import { useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { SeparatedRows } from '@/components/layout/Card';
import { SourcePickerSheet } from '@/components/pricing/SourcePickerSheet';
import { getSourceRowContent } from '@/components/pricing/sourceRowContent';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty } from '@/state/draftStore';
import { useDraftSource } from '@/state/useDraftInputs';
import { useFeeSources } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

export function SourceRows() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { currency } = useSettings();
  const source = useDraftSource();
  const hasProfiles = useFeeSources().some(({ snapshot }) => snapshot.type === 'platform');
  const [sourceChoice, setSourceChoice] = useDraftProperty('sourceChoice');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isSnapshot = sourceChoice.type === 'snapshot';
  const content = getSourceRowContent(source.snapshot, currency, localizer);

  return (
    <>
      <SeparatedRows>
        {!hasProfiles && (
          <ListRow
            icon="add-circle"
            tone="blue"
            title={t('platforms.createFirst')}
            onPress={() => router.push('/platform/add')}
          />
        )}
        <ListRow
          {...content}
          subtitle={isSnapshot ? t('calculator.savedFees') : content.subtitle}
          accessibilityLabel={`${t('pricing.platform')}: ${content.title}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </SeparatedRows>
      {isPickerOpen && (
        <SourcePickerSheet
          sourceId={isSnapshot ? undefined : source.id}
          onChange={(id) => setSourceChoice({ type: 'current', id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
