import { insertCalculations } from '@/db/calculationRepository';

import { openNodeDatabase } from '../../dev/node/nodeDatabase';

export async function openSeededDatabase(calculations) {
  const database = await openNodeDatabase();
  await insertCalculations(database, calculations);
  return database;
}
