import { router } from 'expo-router';
import { useState } from 'react';

import { ActionTiles } from '@/components/controls/ActionTiles';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ProductNameSheet } from '@/components/sheets/ProductNameSheet';
import { hasProduct, listProductCalculationIds, renameProduct } from '@/db/productRepository';
import { foldText } from '@/logic/foldText';
import { useDatabase, useLocalizer } from '@/state/appContext';
import { showToast } from '@/state/toastStore';
import { useDeleteCalculations } from '@/state/useDeleteCalculations';
import { useWriteAction } from '@/state/useWriteAction';

interface ProductActionsProps {
  productKey: string;
  productName: string;
}

export function ProductActions({ productKey, productName }: ProductActionsProps) {
  const { t } = useLocalizer();
  const database = useDatabase();
  const deleteCalculations = useDeleteCalculations();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  // Kept until a rename succeeds, so that a failed write loses no typing.
  const [typedName, setTypedName] = useState<string | null>(null);
  const [nameToMerge, setNameToMerge] = useState<string | null>(null);

  async function saveName(newName: string) {
    await renameProduct(database, productKey, newName, Date.now());
    router.setParams({ key: foldText(newName) });
    setTypedName(null);
    showToast({ message: t('product.rename.done') });
  }

  const mergeAction = useWriteAction(saveName);
  const renameAction = useWriteAction(async (newName: string) => {
    const newKey = foldText(newName);
    if (newKey !== productKey && (await hasProduct(database, newKey))) setNameToMerge(newName);
    else await saveName(newName);
  });
  const deleteAction = useWriteAction(async () => {
    const ids = await listProductCalculationIds(database, productKey);
    await deleteCalculations(ids, t('product.deleted'));
  });

  return (
    <>
      <ActionTiles
        actions={[
          {
            icon: 'create-outline',
            label: t('product.rename.action'),
            onPress: () => setIsNameSheetOpen(true),
          },
          {
            icon: 'share-outline',
            label: t('common.export'),
            onPress: () => router.push({ pathname: '/export', params: { productKey } }),
          },
          {
            icon: 'trash-outline',
            label: t('product.delete'),
            isDestructive: true,
            onPress: deleteAction.run,
          },
        ]}
      />
      {isNameSheetOpen && (
        <ProductNameSheet
          title={t('product.rename.action')}
          hint={t('product.rename.hint')}
          text={typedName ?? productName}
          onChangeText={setTypedName}
          onSubmit={renameAction.run}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
      {nameToMerge !== null && (
        <ConfirmSheet
          title={t('product.merge.title')}
          message={t('product.merge.message', { name: nameToMerge })}
          confirmLabel={t('product.merge.confirm')}
          confirmVariant="primary"
          onConfirm={() => mergeAction.run(nameToMerge)}
          onClose={() => setNameToMerge(null)}
        />
      )}
    </>
  );
}
