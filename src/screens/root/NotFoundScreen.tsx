import { NotFoundState } from '@/components/feedback/QueryStates';
import { Screen } from '@/components/layout/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Sobra">
      <NotFoundState />
    </Screen>
  );
}
