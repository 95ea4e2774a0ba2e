import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { SourceIdentityCard } from '@/components/fields/SourceIdentityCard';
import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { HelpButton } from '@/components/sheets/HelpButton';
import { UnsavedChangesGuard } from '@/components/sheets/UnsavedChangesGuard';
import type { PlatformProfile } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';

import { BandsSection } from './BandsSection';
import { FeeExample, FeeExampleSummary } from './FeeExample';
import { AdditionalFeeFields, BasicFeeFields } from './FeeFields';
import { ShippingSection } from './ShippingSection';
import { TemplateSource } from './TemplateSource';
import { useFeeExample } from './useFeeExample';
import { useProfileForm } from './useProfileForm';
import { useSaveProfile } from './useSaveProfile';

const HELP_TOPICS = ['bands', 'weight', 'payout'] as const;

/** A null `profile` starts a blank one. */
export function ProfileEditor({ profile }: { profile: PlatformProfile | null }) {
  const { t } = useLocalizer();
  const [id] = useState(() => profile?.id ?? randomUUID());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { name, fees, hasChanges, hasFeeChanges, ...sectionProps } = useProfileForm(
    profile,
    isSubmitted,
  );
  const { form, locale, onChange } = sectionProps;
  const example = useFeeExample({
    fees: fees.ok ? fees.value : null,
    hasShipping: form.shipping !== null,
    currency: locale.currency,
  });
  const saveAction = useSaveProfile(profile, () => setIsSaved(true));

  function submitForm() {
    setIsSubmitted(true);
    if (!name.ok || !fees.ok) {
      showToast({ message: t('common.checkFields'), isError: true });
      return;
    }
    saveAction.run({
      id,
      name: name.value,
      badgeColor: form.badgeColor,
      currency: locale.currency,
      fees: fees.value,
      marketplaceId: profile?.marketplaceId ?? null,
      feesCheckedAt: profile && !hasFeeChanges ? profile.feesCheckedAt : Date.now(),
    });
  }

  return (
    <Screen
      title={t(profile ? 'platformEditor.editTitle' : 'platformEditor.newTitle')}
      actions={<HelpButton topics={HELP_TOPICS} />}
      footer={
        <>
          <FeeExampleSummary {...example} />
          <Button label={t('common.save')} isBusy={saveAction.isRunning} onPress={submitForm} />
        </>
      }
    >
      <SourceIdentityCard
        name={form.name}
        badgeColor={form.badgeColor}
        placeholder={t('platformEditor.namePlaceholder')}
        error={isSubmitted && !name.ok ? name.error : undefined}
        onChange={onChange}
      />
      <BasicFeeFields {...sectionProps} />
      <BandsSection {...sectionProps} />
      <ShippingSection {...sectionProps} />
      <AdditionalFeeFields {...sectionProps} />
      <FeeExample {...example} />
      {profile?.marketplaceId && <TemplateSource marketplaceId={profile.marketplaceId} />}
      <UnsavedChangesGuard
        hasChanges={hasChanges}
        isSaved={isSaved}
        onSaved={() => navigateBack('/platforms')}
      />
    </Screen>
  );
}
