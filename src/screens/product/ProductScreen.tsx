import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { MissingRecordScreen } from '@/components/history/MissingRecordScreen';
import { navigateBack } from '@/components/layout/navigateBack';
import { findProductOverview } from '@/db/productRepository';
import { useDatabase, useLocalizer } from '@/state/appContext';

import { ProductDetail } from './ProductDetail';

export function ProductScreen() {
  const { t } = useLocalizer();
  const database = useDatabase();
  const isFocused = useIsFocused();
  const { key } = useLocalSearchParams();
  const {
    data: product,
    status,
    refetch,
  } = useQuery({
    queryKey: ['calculations', 'product', key],
    queryFn: () => (typeof key === 'string' ? findProductOverview(database, key) : null),
    placeholderData: keepPreviousData,
  });

  // Once its last entry is deleted, the product's screen closes. Undo stays available on History.
  const [wasFound, setWasFound] = useState(false);
  if (product && !wasFound) setWasFound(true);
  const isEmptied = wasFound && product === null;
  useEffect(() => {
    if (isEmptied && isFocused) navigateBack('/history');
  }, [isEmptied, isFocused]);

  if (product) return <ProductDetail product={product} />;
  return (
    <MissingRecordScreen
      title={t('product.title')}
      status={isEmptied ? 'pending' : status}
      onRetry={() => void refetch()}
    />
  );
}
