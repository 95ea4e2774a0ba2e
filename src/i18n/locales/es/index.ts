import { account } from './account';
import { calculator } from './calculator';
import { catalog } from './catalog';
import { common } from './common';
import { compare } from './compare';
import { exportScreen } from './exportScreen';
import { fieldErrors } from './fieldErrors';
import { help } from './help';
import { history } from './history';
import { onboarding } from './onboarding';
import { platformEditor } from './platformEditor';
import { platforms } from './platforms';
import { premium } from './premium';
import { pricing } from './pricing';
import { product } from './product';
import { reports } from './reports';
import { result } from './result';
import { settings } from './settings';
import { structures } from './structures';
import { templates } from './templates';

export const spanish = {
  account,
  calculator,
  catalog,
  common,
  compare,
  exportScreen,
  fieldErrors,
  help,
  history,
  onboarding,
  platformEditor,
  platforms,
  premium,
  pricing,
  product,
  reports,
  result,
  settings,
  structures,
  templates,
};
