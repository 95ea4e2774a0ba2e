export interface DatePickerProps {
  label: string;
  /** A local calendar day. The time of day is ignored. */
  value: Date;
  /** `value` in the app's language. */
  valueText: string;
  languageTag: string;
  onChange: (value: Date) => void;
}
