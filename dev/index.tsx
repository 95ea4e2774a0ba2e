import '@expo/metro-runtime';
import './browser/coveredScreens.css';

import { enableScreens } from 'react-native-screens';

import { startApp } from '@/startApp';

import { createBrowserAccountServices } from './browser/accountServices';
import { installBackButtonHandler } from './browser/backButton';
import { BACKEND_URL } from './browser/backendUrl';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { createBrowserFileServices } from './browser/fileServices';
import { browserSpreadsheetPicker } from './browser/spreadsheetPicker';
import { openBrowserSqlConnection } from './browser/sqlConnection';
import { DevFrame } from './panel/DevFrame';
import { consoleCrashReporter } from './standIns/crashReporter';
import { createStandInPremiumServices } from './standIns/premiumServices';

// Hides inactive tabs, as on a phone.
enableScreens();
installBackButtonHandler();

startApp(
  {
    backendUrl: BACKEND_URL,
    openSqlConnection: openBrowserSqlConnection,
    crashReporter: consoleCrashReporter,
    files: createBrowserFileServices(BACKEND_URL),
    spreadsheetPicker: browserSpreadsheetPicker,
    DatePicker: BrowserDatePicker,
    ...createBrowserAccountServices(BACKEND_URL),
    ...createStandInPremiumServices(),
  },
  DevFrame,
);
