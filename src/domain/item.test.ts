import { CATALOG } from './catalog';
import { getItemKey, getItemName, searchCatalog } from './item';

const NO_ITEM = { catalogId: null, blendId: null, customName: null };

function searchNames(searchText: string) {
  return searchCatalog(searchText).map(({ name }) => name);
}

describe('searchCatalog', () => {
  it.each(['BPC-157', 'bpc157', ' bpc 157 ', 'Bpc–157'])('finds BPC-157 by "%s"', (searchText) => {
    expect(searchNames(searchText)).toEqual(['BPC-157']);
  });

  it.each([
    ['ozempic', 'Semaglutide'],
    ['mod grf', 'CJC-1295 (no DAC)'],
    ['mt2', 'Melanotan II'],
  ])('finds the search term "%s"', (searchText, expectedName) => {
    expect(searchNames(searchText)).toEqual([expectedName]);
  });

  it('ignores parentheses', () => {
    expect(searchNames('cjc 1295 no dac')).toEqual(['CJC-1295 (no DAC)']);
  });

  it('lists matches by name before matches by search term', () => {
    expect(searchNames('thymosin')).toEqual(['Thymosin Alpha-1', 'TB-500']);
  });

  it('treats the text literally, not as a pattern', () => {
    expect(searchNames('.*')).toEqual([]);
  });

  it('lists the whole catalog for empty text', () => {
    expect(searchCatalog('')).toHaveLength(60);
  });
});

it('has a distinct id for each catalog entry', () => {
  expect(new Set(CATALOG.map(({ id }) => id)).size).toBe(CATALOG.length);
});

describe('getItemName', () => {
  it.each([
    [{ catalogId: 'nad' }, null, 'NAD+'],
    [{ customName: 'Vitamin B12' }, null, 'Vitamin B12'],
    [{ blendId: 'blend-1' }, 'Night blend', 'Night blend'],
  ])('names the item %j', (fields, blendName, expected) => {
    expect(getItemName({ ...NO_ITEM, ...fields }, blendName)).toBe(expected);
  });

  it('throws for an unknown catalogId', () => {
    expect(() => getItemName({ ...NO_ITEM, catalogId: 'unknown' })).toThrow('no known catalogId');
  });
});

describe('getItemKey', () => {
  it('is equal for two spellings of a custom name', () => {
    expect(getItemKey({ ...NO_ITEM, customName: 'Vitamin B-12' })).toBe(
      getItemKey({ ...NO_ITEM, customName: 'vitamin b12' }),
    );
  });

  it('differs between a catalog entry, a blend and a custom name with the same text', () => {
    const items = [{ catalogId: 'kpv' }, { blendId: 'kpv' }, { customName: 'kpv' }];

    const keys = items.map((fields) => getItemKey({ ...NO_ITEM, ...fields }));

    expect(new Set(keys).size).toBe(3);
  });
});
