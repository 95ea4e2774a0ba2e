import type { IconAction } from '../controls/ActionTiles';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';

import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: readonly IconAction[];
  onClose: () => void;
}

/** Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  function runAction(action: IconAction) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            tone={action.isDestructive ? 'red' : 'blue'}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
