import type { NumberError } from './money/parseNumber';
import type { NameError } from './records/parseName';
import { createFailure, createSuccess, type Result } from './result';

export type FieldError = NumberError | NameError;

export type FieldErrors<FieldName extends PropertyKey> = Partial<Record<FieldName, FieldError>>;

type ParsedFields<Values> = { [Name in keyof Values]: Result<Values[Name], FieldError> };

/** Returns the values of all `fields`, or the error of each field that failed to parse. */
export function combineFields<Values>(
  fields: ParsedFields<Values>,
): Result<Values, FieldErrors<keyof Values>> {
  const values = {} as Values;
  const errors: FieldErrors<keyof Values> = {};
  for (const name in fields) {
    const field: Result<Values[typeof name], FieldError> = fields[name];
    if (field.ok) values[name] = field.value;
    else errors[name] = field.error;
  }
  return Object.keys(errors).length === 0 ? createSuccess(values) : createFailure(errors);
}
