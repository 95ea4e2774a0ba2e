import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { DraftNumberField } from '@/components/draft/DraftNumberField';
import { useMarkupSwitch } from '@/components/draft/useMarkupSwitch';
import type { DraftErrors } from '@/logic/calculator/parseDraft';
import { CURRENCY_SYMBOLS } from '@/logic/money/currency';
import { TARGET_KINDS } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';
import { useDraftProperty } from '@/state/draftStore';
import { useSettings } from '@/state/useSettings';
import { spacing } from '@/theme/tokens';

function MarkupSwitchButton() {
  const markupSwitch = useMarkupSwitch();
  return markupSwitch && <Button variant="plain" {...markupSwitch} />;
}

export function TargetFields({ errors }: { errors: DraftErrors }) {
  const { t } = useLocalizer();
  const { currency } = useSettings();
  const [kind, setKind] = useDraftProperty('targetKind');
  const options = TARGET_KINDS.map((value) => ({ value, label: t(`pricing.targets.${value}`) }));
  const unitProps = kind === 'profit' ? { prefix: CURRENCY_SYMBOLS[currency] } : { suffix: '%' };
  return (
    <View style={styles.fields}>
      <DraftNumberField
        {...unitProps}
        name={kind}
        label={t(`calculator.targetLabels.${kind}`)}
        error={errors[kind]}
      />
      {errors.margin?.code === 'tooLarge' && <MarkupSwitchButton />}
      <SegmentedControl
        label={t('pricing.target')}
        options={options}
        value={kind}
        onChange={setKind}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.md } });
