import { runWrite, type WriteContext } from '@/db/database';
import { acceptDisclaimer } from '@/db/settings';
import type { Services } from '@/services/services';
import { launchApp } from '@/workflows/launch';

import { writeDesignPlans } from './design-plans';
import { writeLargestCycle, writeLongNamePlans, writePlanHistory } from './stress-plans';

export const SAMPLE_NAMES = ['design', 'five-years', 'long-names', 'largest-cycle'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

const SAMPLE_WRITES: Record<SampleName, ((context: WriteContext) => void)[]> = {
  design: [writeDesignPlans],
  'five-years': [writeDesignPlans, writePlanHistory],
  'long-names': [writeLongNamePlans],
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
}
