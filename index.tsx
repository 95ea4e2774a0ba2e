import { startApp } from '@/startApp';

import { createAccountServices } from './adapters/account/accountServices';
import { createCrashReporter } from './adapters/crashReporter';
import { createFileServices } from './adapters/fileServices';
import { NativeDatePicker } from './adapters/NativeDatePicker';
import { createPremiumServices } from './adapters/premium/premiumServices';
import { spreadsheetPicker } from './adapters/spreadsheetPicker';
import { openSqlConnection } from './adapters/sqlConnection';

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '') || null;

startApp({
  backendUrl,
  openSqlConnection,
  crashReporter: createCrashReporter(),
  files: createFileServices(),
  spreadsheetPicker,
  DatePicker: NativeDatePicker,
  ...createAccountServices(backendUrl),
  ...createPremiumServices(),
});
