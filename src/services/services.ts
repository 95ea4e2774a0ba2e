import type { ComponentType } from 'react';

import type { AccountServices } from './accountServices';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { FileServices } from './fileServices';
import type { PremiumServices } from './premiumServices';
import type { SpreadsheetPicker } from './spreadsheetPicker';
import type { SqlConnection } from './sqlConnection';

/** Everything outside the app's own code. An entry point passes it to `startApp`. */
export interface Services extends AccountServices, PremiumServices {
  /** The origin of the API and the legal pages, or null in a build without a backend. */
  backendUrl: string | null;
  openSqlConnection(): Promise<SqlConnection>;
  crashReporter: CrashReporter;
  files: FileServices;
  spreadsheetPicker: SpreadsheetPicker;
  DatePicker: ComponentType<DatePickerProps>;
}
