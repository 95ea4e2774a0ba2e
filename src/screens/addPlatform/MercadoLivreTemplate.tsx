import { useState } from 'react';

import { SwitchRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { NumberField } from '@/components/fields/NumberField';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import {
  createMercadoLivreFees,
  MERCADO_LIVRE_COMMISSION_RANGES,
  type MercadoLivreListing,
} from '@/logic/marketplaces/templateFees';
import { parsePct } from '@/logic/money/parseField';
import { useLocalizer } from '@/state/appContext';

import { TemplateFrame } from './TemplateFrame';

/** The marketplace's own names, which are not translated. */
const LISTING_OPTIONS = [
  { value: 'classic', label: 'Clássico' },
  { value: 'premium', label: 'Premium' },
] as const;

export function MercadoLivreTemplate() {
  const { t, decimalMark } = useLocalizer();
  const [listing, setListing] = useState<MercadoLivreListing>('classic');
  const [commissionText, setCommissionText] = useState(
    String(MERCADO_LIVRE_COMMISSION_RANGES.classic.maxPct),
  );
  const [usesMercadoEnvios, setUsesMercadoEnvios] = useState(true);
  const commission = parsePct(commissionText, decimalMark);

  function selectListing(value: MercadoLivreListing) {
    setListing(value);
    setCommissionText(String(MERCADO_LIVRE_COMMISSION_RANGES[value].maxPct));
  }

  return (
    <TemplateFrame
      marketplaceId="mercadoLivre"
      nameSuffix={listing === 'premium' ? 'Premium' : undefined}
      fees={commission.ok ? createMercadoLivreFees(commission.value, usesMercadoEnvios) : null}
    >
      <Section title={t('templates.mercadoLivre.listing')}>
        <SegmentedControl
          label={t('templates.mercadoLivre.listing')}
          options={LISTING_OPTIONS}
          value={listing}
          onChange={selectListing}
        />
      </Section>
      <RowGroup>
        <NumberField
          label={t('templates.mercadoLivre.commission')}
          suffix="%"
          value={commissionText}
          onChangeText={setCommissionText}
          hint={t('templates.mercadoLivre.commissionHint', {
            ...MERCADO_LIVRE_COMMISSION_RANGES[listing],
          })}
          error={commission.ok ? undefined : commission.error}
        />
        <SwitchRow
          title={t('templates.mercadoLivre.envios')}
          subtitle={t('templates.mercadoLivre.enviosDetail')}
          isOn={usesMercadoEnvios}
          onChange={setUsesMercadoEnvios}
        />
      </RowGroup>
    </TemplateFrame>
  );
}
