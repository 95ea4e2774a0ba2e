import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { describePriceRange } from '@/i18n/describeFees';
import { removeAt, replaceAt } from '@/logic/arrays';
import { MAX_FEE_BANDS } from '@/logic/limits';
import { fillBandGaps, findBandGaps, insertFeeBand } from '@/logic/marketplaces/feeBands';
import { toBandForm } from '@/logic/marketplaces/feeForm';
import { parseBandFields } from '@/logic/marketplaces/parseFeeForm';
import { getAmountStep } from '@/logic/money/currency';
import type { FeeBand } from '@/logic/records/platformProfile';
import { useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';
import { spacing } from '@/theme/tokens';

import { AddBandSheet } from './AddBandSheet';
import { BandFields } from './BandFields';
import type { FeeSectionProps } from './useProfileForm';

export function BandsSection({ form, errors, locale, onChange }: FeeSectionProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isAdding, setIsAdding] = useState(false);
  const { currency } = locale;
  const step = getAmountStep(currency);
  const parsedFields = parseBandFields(form, locale);
  const { feeBands, fixedFee } = parsedFields.ok
    ? parsedFields.value
    : { feeBands: [], fixedFee: 0 };
  const gaps = findBandGaps(feeBands, step);

  function setBands(bands: FeeBand[]) {
    if (bands.length > MAX_FEE_BANDS) {
      showToast({
        message: t('platformEditor.bands.limit', { max: MAX_FEE_BANDS }),
        isError: true,
      });
    } else {
      onChange({ bands: bands.map((band) => toBandForm(band, locale)) });
    }
  }

  function openAddSheet() {
    if (parsedFields.ok) setIsAdding(true);
    else showToast({ message: t('platformEditor.bands.finishFirst'), isError: true });
  }

  return (
    <Section title={t('platformEditor.bands.title')}>
      <RowGroup>
        {form.bands.map((band, index) => {
          const title = t('platformEditor.bands.band', { number: index + 1 });
          return (
            <View key={index} role="group" aria-label={title} style={styles.band}>
              <View style={styles.bandHeader}>
                <Text isStrong>{title}</Text>
                <IconButton
                  icon="remove-circle-outline"
                  tone="red"
                  label={t('common.removeItem', { name: title })}
                  onPress={() => onChange({ bands: removeAt(form.bands, index) })}
                />
              </View>
              <BandFields
                band={band}
                currency={currency}
                defaultCommissionText={form.commissionPct}
                getError={(name) => errors[`bands.${index}.${name}`]}
                onChange={(changedBand) =>
                  onChange({ bands: replaceAt(form.bands, index, changedBand) })
                }
              />
            </View>
          );
        })}
        <ListRow
          icon="add"
          tone="blue"
          title={t('platformEditor.bands.add')}
          onPress={openAddSheet}
        />
      </RowGroup>
      {gaps.length > 0 && (
        <Notice
          accent="orange"
          title={t('platformEditor.bands.gapTitle')}
          message={t('platformEditor.bands.gapMessage', {
            ranges: gaps.map((gap) => describePriceRange(gap, currency, localizer)).join('; '),
          })}
          action={{
            label: t('platformEditor.bands.fillGaps'),
            onPress: () => setBands(fillBandGaps(feeBands, fixedFee, step)),
          }}
        />
      )}
      {isAdding && (
        <AddBandSheet
          locale={locale}
          defaultCommissionText={form.commissionPct}
          onAdd={(band) => setBands(insertFeeBand(feeBands, band, fixedFee, step))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  band: { gap: spacing.sm, paddingBottom: spacing.lg },
  bandHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
