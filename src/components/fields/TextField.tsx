import { Column } from '../layout/Stack';
import { Text } from '../text/Text';

import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends FieldMessageProps, InputBoxProps {
  /** Shares a Row equally with its siblings. */
  isFlexible?: boolean;
}

/** An input with its label above. It belongs in a Card. */
export function TextField({ error, hint, isFlexible, ...inputProps }: TextFieldProps) {
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <Text variant="footnote" tone="secondary">
        {inputProps.label}
      </Text>
      <InputBox isInvalid={error !== undefined} {...inputProps} />
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
