import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BadgeColor } from '@/logic/records/enums';
import { useLocalizer } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Stack';
import { ActionSheet } from '../sheets/ActionSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Text } from '../text/Text';

import { SourceBadge } from './SourceBadge';

interface SourceListItemProps extends PropsWithChildren {
  source: { name: string; badgeColor: BadgeColor };
  summary: string;
  onEdit: () => void;
  onDuplicate: () => void;
  /** Called after the seller has confirmed. */
  onDelete: () => void;
}

/** A profile or a structure in its list, with a menu of actions. `children` appear under it. */
export function SourceListItem({
  source,
  summary,
  onEdit,
  onDuplicate,
  onDelete,
  children,
}: SourceListItemProps) {
  const { t } = useLocalizer();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const { name } = source;
  const closeSheet = () => setOpenSheet(null);

  return (
    <View>
      <View style={styles.row}>
        <Touchable onPress={() => onEdit()} style={styles.summary}>
          <SourceBadge source={source} size="large" />
          <Column gap="xxs" isFlexible>
            <Text variant="label" isStrong>
              {name}
            </Text>
            <Text variant="footnote" tone="secondary">
              {summary}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.actionsFor', { name })}
          onPress={() => setOpenSheet('menu')}
        />
      </View>
      {children}
      {openSheet === 'menu' && (
        <ActionSheet
          title={name}
          onClose={closeSheet}
          actions={[
            { icon: 'create-outline', label: t('common.edit'), onPress: onEdit },
            { icon: 'copy-outline', label: t('common.duplicate'), onPress: onDuplicate },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('common.deleteSource.title', { name })}
          message={t('common.deleteSource.message')}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
