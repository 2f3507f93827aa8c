import { buildVialInput } from '../../dev/sample-data/sample-vials';
import { createPhonePair, readData } from '../../test/archives/create-phone-pair';
import { mergeArchive, replaceWithArchive } from './import-writes';
import { closeVials, saveVial, type VialInput } from './vial-writes';

const HALVED_CONCENTRATION = {
  previous: { amount: 10 },
  next: { itemName: 'BPC-157', amount: 5 },
  nextDoses: [{ amount: 250, unit: 'mcg' }],
};

/** The local vial holds 10 mg in 2 mL. By default the archive's is newer and holds 5 mg in 2 mL. */
async function createVialPair(overrides: Partial<VialInput> = {}) {
  const pair = await createPhonePair();
  const localVial = buildVialInput({ id: 'local', amount: 10, mixedDate: '2027-01-20' });
  pair.local.commitWrite(saveVial, localVial);
  pair.other.commitWrite(saveVial, buildVialInput({ mixedDate: '2027-01-25', ...overrides }));
  return pair;
}

describe.each([
  ['Merge', 'mergeSummary', mergeArchive],
  ['Replace', 'replaceSummary', replaceWithArchive],
] as const)('%s', (_, summaryKey, write) => {
  it('previews a new concentration', async () => {
    const { previewMerge } = await createVialPair();

    expect(previewMerge()[summaryKey].concentrationChanges).toMatchObject([HALVED_CONCENTRATION]);
  });

  it('reports a new concentration in its result', async () => {
    const { local, other } = await createVialPair();

    const summary = local.commitWrite(write, readData(other));

    expect(summary.concentrationChanges).toMatchObject([HALVED_CONCENTRATION]);
  });

  it('compares with the latest local vial if none is open', async () => {
    const { local, previewMerge } = await createVialPair();
    local.commitWrite(closeVials, ['local']);

    expect(previewMerge()[summaryKey].concentrationChanges).toMatchObject([HALVED_CONCENTRATION]);
  });

  it('ignores a new vial with the same concentration', async () => {
    const { previewMerge } = await createVialPair({ volumeMl: 1 });

    expect(previewMerge()[summaryKey].concentrationChanges).toEqual([]);
  });
});

it.each([
  ['an older vial', { mixedDate: '2027-01-15' }],
  ['another version of the local vial', { id: 'local' }],
])('reports %s for Replace only', async (_, overrides) => {
  const { previewMerge } = await createVialPair(overrides);

  expect(previewMerge()).toMatchObject({
    mergeSummary: { concentrationChanges: [] },
    replaceSummary: { concentrationChanges: [HALVED_CONCENTRATION] },
  });
});

it('converts the amount of the plan that results', async () => {
  const { local, previewMerge } = await createVialPair();
  local.editComponent({ amount: 300 });

  expect(previewMerge()).toMatchObject({
    mergeSummary: { concentrationChanges: [{ nextDoses: [{ amount: 300 }] }] },
    replaceSummary: { concentrationChanges: [{ nextDoses: [{ amount: 250 }] }] },
  });
});
