import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSeriesColor, getSeriesDash } from '@/components/charts/SeriesLegend';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Card, Separator } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { describeDateRange } from '@/i18n/describeDateRange';
import { getSourceName } from '@/i18n/describePricing';
import { createDateAxis } from '@/i18n/trendAxes';
import { toLocalDay } from '@/logic/dateRange';
import type { PriceTrend } from '@/logic/history/priceTrend';
import type { SaleCurrency } from '@/logic/money/currency';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { SeriesRow } from './SeriesRow';
import { TrendChart } from './TrendChart';

function TrendCard({ trend: { currency, period, series } }: { trend: PriceTrend }) {
  const localizer = useLocalizer();
  const palette = usePalette();
  // Null is "No platform", and undefined shows every line.
  const [isolatedSourceId, setIsolatedSourceId] = useState<string | null>();

  const allSeries = series.map((sourceSeries, index) => {
    const { sourceId, sourceSnapshot: snapshot } = sourceSeries.latest;
    return {
      ...sourceSeries,
      sourceId,
      name: getSourceName(snapshot, localizer),
      color: getSeriesColor(snapshot, palette),
      dash: getSeriesDash(index),
    };
  });
  const isolatedSeries = allSeries.find(({ sourceId }) => sourceId === isolatedSourceId);
  const chartProps = {
    currency,
    dateAxis: createDateAxis(period, localizer),
    series: isolatedSeries ? [isolatedSeries] : allSeries,
  };

  return (
    <Card>
      <TrendChart metric="price" {...chartProps} />
      <TrendChart metric="margin" {...chartProps} />
      <Separator />
      <View style={styles.legend}>
        {allSeries.map((row) => (
          <SeriesRow
            key={String(row.sourceId)}
            series={row}
            isIsolated={row === isolatedSeries}
            onPress={() => setIsolatedSourceId(row === isolatedSeries ? undefined : row.sourceId)}
          />
        ))}
      </View>
    </Card>
  );
}

export function TrendSection({ trends }: { trends: readonly PriceTrend[] }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [chosenCurrency, setChosenCurrency] = useState<SaleCurrency>();
  const trend = trends.find(({ currency }) => currency === chosenCurrency) ?? trends[0];
  if (!trend) return null;

  const { period, series } = trend;
  const days = { firstDay: toLocalDay(period.min), lastDay: toLocalDay(period.max) };
  const sentences = [`${describeDateRange(days, localizer)}.`];
  if (period.min === period.max) sentences.push(t('product.chart.onePointHint'));
  else if (series.length > 1) sentences.push(t('product.chart.isolateHint'));

  return (
    <Section title={t('product.chart.title')} footnote={sentences.join(' ')}>
      {trends.length > 1 && (
        <ChipGroup label={t('settings.currency')}>
          {trends.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === trend.currency}
              onPress={() => setChosenCurrency(currency)}
            />
          ))}
        </ChipGroup>
      )}
      <TrendCard trend={trend} />
    </Section>
  );
}

const styles = StyleSheet.create({ legend: { marginVertical: -spacing.sm } });
