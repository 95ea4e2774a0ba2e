import { useState } from 'react';

import { getVisibleErrors } from '@/logic/fieldErrors';
import { MAX_SOURCE_NAME_LENGTH } from '@/logic/limits';
import {
  EMPTY_FEE_FORM,
  toFeeForm,
  type FeeForm,
  type FormLocale,
} from '@/logic/marketplaces/feeForm';
import { parseFeeForm, type FeeFormErrors } from '@/logic/marketplaces/parseFeeForm';
import { findUnusedBadgeColor } from '@/logic/records/badge';
import { parseName } from '@/logic/records/parseName';
import type { PlatformProfile } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';
import { useProfiles } from '@/state/useFeeSources';
import { useSettings } from '@/state/useSettings';

type ProfileForm = FeeForm & Pick<PlatformProfile, 'name' | 'badgeColor'>;

/** The props of each section of the editor. */
export interface FeeSectionProps {
  form: FeeForm;
  errors: FeeFormErrors;
  locale: FormLocale;
  onChange: (changes: Partial<FeeForm>) => void;
}

export function useProfileForm(profile: PlatformProfile | null, isSubmitted: boolean) {
  const { decimalMark } = useLocalizer();
  const settings = useSettings();
  const profiles = useProfiles();
  const locale = { currency: profile?.currency ?? settings.currency, decimalMark };
  const [initialForm] = useState<ProfileForm>(() =>
    profile
      ? { ...toFeeForm(profile.fees, locale), name: profile.name, badgeColor: profile.badgeColor }
      : { ...EMPTY_FEE_FORM, name: '', badgeColor: findUnusedBadgeColor(profiles) },
  );
  const [form, setForm] = useState(initialForm);
  const fees = parseFeeForm(form, locale);
  const { name, badgeColor } = initialForm;
  const initialJson = JSON.stringify(initialForm);

  return {
    form,
    locale,
    fees,
    name: parseName(form.name, MAX_SOURCE_NAME_LENGTH),
    errors: getVisibleErrors(fees, isSubmitted),
    hasChanges: JSON.stringify(form) !== initialJson,
    hasFeeChanges: JSON.stringify({ ...form, name, badgeColor }) !== initialJson,
    onChange: (changes: Partial<ProfileForm>) => setForm((current) => ({ ...current, ...changes })),
  };
}
