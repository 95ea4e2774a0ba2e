import { describeFieldError } from '@/i18n/describeFieldError';
import type { FieldError } from '@/logic/fieldErrors';
import { useLocalizer } from '@/state/appContext';

import { Text } from '../text/Text';

export interface FieldMessageProps {
  /** A parser's error, or a message that is already translated. */
  error?: FieldError | string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  const localizer = useLocalizer();
  if (error !== undefined) {
    return (
      <Text role="alert" variant="footnote" tone="red">
        {typeof error === 'string' ? error : describeFieldError(error, localizer)}
      </Text>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="footnote" tone="secondary">
      {hint}
    </Text>
  );
}
