import { runWrite, type WriteContext } from '@/db/database';
import { acceptDisclaimer } from '@/db/settings';
import type { Services } from '@/services/services';
import { launchApp } from '@/workflows/launch';

import { writeDesignLog } from './design-log';
import { writeDesignPlans } from './design-plans';
import { writePhotoFiles } from './sample-photos';
import { writeLogHistory, writeLongNameLog } from './stress-log';
import { writeLargestCycle, writeLongNamePlans, writePlanHistory } from './stress-plans';

export const SAMPLE_NAMES = ['design', 'five-years', 'long-names', 'largest-cycle'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

const SAMPLE_WRITES: Record<SampleName, ((context: WriteContext) => void)[]> = {
  design: [writeDesignPlans, writeDesignLog],
  'five-years': [writeDesignPlans, writeDesignLog, writePlanHistory, writeLogHistory],
  'long-names': [writeLongNamePlans, writeLongNameLog],
  'largest-cycle': [writeLargestCycle],
};

/** Fills an empty database through the app's own write functions, relative to the clock's today. */
export async function loadSampleData(
  services: Omit<Services, 'DateTimeField'>,
  name: SampleName,
): Promise<void> {
  const database = await launchApp(services);
  const context = { database, now: services.clock.getNow(), generateId: services.generateId };
  for (const write of [acceptDisclaimer, ...SAMPLE_WRITES[name]]) {
    runWrite(context, write, undefined);
  }
  await writePhotoFiles(database, services.fileSystem);
}
