import type { NumberError } from './money/parseNumber';
import type { NameError } from './records/parseName';
import { createFailure, createSuccess, type Result } from './result';

type RowError = { code: 'belowStart' | 'notAscending' } | { code: 'overlap'; bandNumber: number };

export type FieldError = NumberError | NameError | RowError;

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

/** Until a submit, hides the errors of fields that are only unfinished: empty, or "0" of "0,50". */
export function getVisibleErrors<Name extends string>(
  parsed: Result<unknown, FieldErrors<Name>>,
  isSubmitted: boolean,
): FieldErrors<Name> {
  const visibleErrors: FieldErrors<Name> = {};
  if (parsed.ok) return visibleErrors;
  for (const name in parsed.error) {
    const error = parsed.error[name];
    const isUnfinished = error?.code === 'required' || error?.code === 'zero';
    if (isSubmitted || !isUnfinished) visibleErrors[name] = error;
  }
  return visibleErrors;
}
