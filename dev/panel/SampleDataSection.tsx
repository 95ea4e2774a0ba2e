import { useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useDatabase } from '@/state/appContext';
import { showToast } from '@/state/toastStore';
import { useWriteAction } from '@/state/useWriteAction';

import { storeLargeHistory, storeSampleShop } from '../sampleData/storeSampleData';

export function SampleDataSection() {
  const database = useDatabase();
  const [fraction, setFraction] = useState(0);
  const load = useWriteAction(async (storeData: (now: number) => Promise<void>) => {
    setFraction(0);
    await storeData(Date.now());
    showToast({ message: 'Sample data loaded' });
  });

  return (
    <Section title="Sample data">
      <RowGroup>
        <ListRow
          title="Load a sample shop"
          subtitle="Five marketplaces and a year of prices"
          tone="blue"
          onPress={() => load.run((now) => storeSampleShop(database, now))}
        />
        <ListRow
          title="Load 100,000 calculations"
          subtitle="10,000 products, for checking speed"
          tone="blue"
          onPress={() =>
            load.run((now) =>
              storeLargeHistory(database, { now, calculationCount: 100_000 }, setFraction),
            )
          }
        />
      </RowGroup>
      {load.isRunning && <ProgressBar label="Loading sample data" fraction={fraction} />}
    </Section>
  );
}
