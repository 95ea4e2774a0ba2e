// Writes .expo/types, so that the type checker verifies every link to a route.
import { ROOT_DIRECTORY, runExpo } from '../dev/node/expoCli';

void runExpo(['customize', 'tsconfig.json'], ROOT_DIRECTORY);
