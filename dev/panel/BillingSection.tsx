import { Chip, ChipGroup } from '@/components/controls/Chip';
import { ListRow, SwitchRow } from '@/components/controls/ListRow';
import { Card, RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';

import {
  PURCHASE_OUTCOMES,
  STORE_CONNECTIONS,
  updateStoreAccount,
  useStoreAccount,
} from '../standIns/billing';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Column gap="xxs">
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export function BillingSection() {
  const account = useStoreAccount();
  return (
    <Section title="Store">
      <Card>
        <Choice
          label="Store connection"
          options={STORE_CONNECTIONS}
          value={account.connection}
          onChange={(connection) => updateStoreAccount({ connection })}
        />
        <Choice
          label="Outcome of the next purchase"
          options={PURCHASE_OUTCOMES}
          value={account.purchaseOutcome}
          onChange={(purchaseOutcome) => updateStoreAccount({ purchaseOutcome })}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title="Owns Premium"
          isOn={account.ownedPlan !== null}
          onChange={(isOn) => updateStoreAccount({ ownedPlan: isOn ? 'yearly' : null })}
        />
        <SwitchRow
          title="Has a purchase to restore"
          isOn={account.restorablePlan !== null}
          onChange={(isOn) => updateStoreAccount({ restorablePlan: isOn ? 'lifetime' : null })}
        />
        {account.pendingPlan && (
          <ListRow
            tone="blue"
            title="Complete the pending payment"
            onPress={() =>
              updateStoreAccount({ ownedPlan: account.pendingPlan, pendingPlan: null })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
