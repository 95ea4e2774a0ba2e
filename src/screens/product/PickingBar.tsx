import { Button } from '@/components/controls/Button';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { useLocalizer } from '@/state/appContext';

interface PickingBarProps {
  hasFirstPick: boolean;
  onCancel: () => void;
}

export function PickingBar({ hasFirstPick, onCancel }: PickingBarProps) {
  const { t } = useLocalizer();
  return (
    <Row>
      <Column isFlexible>
        <Text aria-live="polite" isStrong>
          {t(hasFirstPick ? 'product.sideBySide.pickSecond' : 'product.sideBySide.pickFirst')}
        </Text>
      </Column>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
