import { LineChart, type ChartMarker } from '@/components/charts/LineChart';
import { getBreakdown } from '@/logic/pricing/breakdown';
import type { PricingModel } from '@/logic/pricing/pricingModel';
import { useLocalizer } from '@/state/appContext';
import type { Accent } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { ZONE_ACCENTS, type ExplorerGeometry } from './explorerGeometry';

interface ProfitChartProps {
  model: PricingModel;
  geometry: ExplorerGeometry;
  suggestedPrice: number | null;
  currentPrice: number | null;
}

export function ProfitChart({ model, geometry, suggestedPrice, currentPrice }: ProfitChartProps) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const { xAxis, yAxis, points, zones, breakEvenPrice, dropPrices } = geometry;

  function createMarkers(
    prices: (number | null)[],
    accent: Accent,
    style: Partial<ChartMarker> = { isHollow: true, radius: 4 },
  ): ChartMarker[] {
    return prices
      .filter((price) => price !== null)
      .map((price) => ({
        x: price,
        y: getBreakdown(model, price).profit,
        color: palette.fill[accent],
        ...style,
      }));
  }

  return (
    <LineChart
      label={t('result.chartLabel')}
      height={170}
      xAxis={xAxis}
      yAxis={yAxis}
      zones={zones.map(({ minPrice, maxPrice, kind }) => ({
        min: minPrice,
        max: maxPrice,
        color: palette.fill[ZONE_ACCENTS[kind]],
      }))}
      lines={[
        {
          color: palette.text.primary,
          width: 2,
          points: points.map(({ price, profit }) => ({ x: price, y: profit })),
        },
      ]}
      markers={[
        ...createMarkers([breakEvenPrice], 'red'),
        ...createMarkers(dropPrices, 'orange'),
        ...createMarkers([suggestedPrice], 'green'),
        ...createMarkers([currentPrice], 'blue', { radius: 7 }),
      ]}
    />
  );
}
