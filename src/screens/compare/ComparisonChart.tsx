import { LineChart } from '@/components/charts/LineChart';
import { getSeriesColor, getSeriesDash, SeriesLegend } from '@/components/charts/SeriesLegend';
import { Card, Separator } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ValueRow } from '@/components/layout/ValueRow';
import { Text } from '@/components/text/Text';
import { describePriceRange } from '@/i18n/describeFees';
import { getSourceName } from '@/i18n/describePricing';
import { createMoneyAxis } from '@/i18n/moneyAxis';
import type { PricedRow } from '@/logic/comparison/compareSources';
import { listWinnerRanges } from '@/logic/comparison/winnerRanges';
import { getAmountStep, type Currency } from '@/logic/money/currency';
import { listProfitPoints } from '@/logic/pricing/profitCurve';
import { useLocalizer } from '@/state/appContext';
import { usePalette } from '@/theme/usePalette';

/** The x axis spans at least these multiples of the shared price. */
const PRICE_FACTORS = [0.65, 1.4];

interface ComparisonChartProps {
  rows: PricedRow[];
  sharedPrice: number;
  currency: Currency;
}

export function ComparisonChart({ rows, sharedPrice, currency }: ComparisonChartProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const palette = usePalette();
  const xAxis = createMoneyAxis(
    PRICE_FACTORS.map((factor) => factor * sharedPrice),
    localizer,
    8,
  );
  const range = { minPrice: Math.max(xAxis.min, getAmountStep(currency)), maxPrice: xAxis.max };

  const series = rows.map(({ source: { snapshot }, quote }, index) => ({
    name: getSourceName(snapshot, localizer),
    color: getSeriesColor(snapshot, palette),
    dash: getSeriesDash(index),
    width: 2,
    points: listProfitPoints(quote.model, range).map(({ price, profit }) => ({
      x: price,
      y: profit,
    })),
    sharedProfit: quote.breakdown.profit,
  }));
  const winnerRanges = listWinnerRanges(
    rows.map((row) => row.quote.model),
    range,
  ).map((winnerRange) => ({
    ...winnerRange,
    winners: series.filter((_, index) => winnerRange.winnerIndexes.includes(index)),
  }));
  const winnerStrips = winnerRanges.flatMap(({ minPrice, maxPrice, winners: [winner] }) =>
    winner ? [{ min: minPrice, max: maxPrice, color: winner.color, isStrip: true }] : [],
  );

  return (
    <Section title={t('result.chartLabel')}>
      <Card>
        <LineChart
          label={t('compare.chartLabel')}
          height={240}
          xAxis={xAxis}
          yAxis={createMoneyAxis(
            series.flatMap(({ points }) => points.map((point) => point.y)),
            localizer,
            7,
          )}
          lines={series}
          zones={winnerRanges.length > 1 ? winnerStrips : undefined}
          markers={series.map(({ color, sharedProfit }) => ({
            x: sharedPrice,
            y: sharedProfit,
            color,
          }))}
        />
        <SeriesLegend series={series} />
        <Separator />
        <Text role="heading" aria-level={3} isStrong>
          {t('compare.winnerByPrice')}
        </Text>
        {winnerRanges.map((winnerRange) => (
          <ValueRow
            key={winnerRange.minPrice}
            testID="range-winner"
            label={describePriceRange(winnerRange, currency, localizer)}
            value={winnerRange.winners.map((winner) => winner.name).join(', ')}
          />
        ))}
      </Card>
    </Section>
  );
}
