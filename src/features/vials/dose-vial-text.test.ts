import { buildDose } from '../../../test/build-dose';
import { buildVial, parseQuantity, parseVial, TEST_FORMATTER } from '../../../test/vial-builders';
import { describeConversion, listVialNotes } from './dose-vial-text';

const TODAY = '2027-02-08';

function buildRowDose(doseText: string, openVial = buildVial(), overrides = {}) {
  const { amount, unit } = parseQuantity(doseText);
  return { ...buildDose({ plannedAmount: amount, unit, ...overrides }), openVial };
}

function buildUsedVial(takenText: string) {
  return buildVial({ takenQuantities: [parseQuantity(takenText)] });
}

describe('describeConversion', () => {
  it.each([
    ['250 mcg', '5 mg in 2 mL', '10 units'],
    ['25 mcg', '5 mg in 2 mL', '1 unit'],
    ['0.5 mg', '6 mg in 2 mL', 'about 16.7 units'],
    ['0.1 mL', '5 mg in 2 mL', '10 units'],
    ['2 IU', '10 IU in 1 mL', '20 syringe units'],
    ['20 units', '10 IU in 1 mL', 'holds 2 IU'],
    ['20 units', '5 mg + 10 IU in 2 mL', '0.2 mL'],
  ])('reads %s from %s as "%s"', (doseText, vialText, expectedText) => {
    const dose = buildRowDose(doseText, parseVial(vialText));

    expect(describeConversion(dose, TEST_FORMATTER).text).toBe(expectedText);
  });

  it.each([
    ['without a vial', buildRowDose('250 mcg', null)],
    ['from an empty vial', buildRowDose('250 mcg', buildUsedVial('5 mg'))],
    ['that exceeds what is left', buildRowDose('250 mcg', buildUsedVial('4.9 mg'))],
    ['in IU from a vial in mg', buildRowDose('2 IU')],
    ['that is taken', buildRowDose('250 mcg', buildVial(), { state: 'taken' })],
  ])('has no figure for a dose %s', (_, dose) => {
    expect(describeConversion(dose, TEST_FORMATTER)).toBeNull();
  });
});

describe('listVialNotes', () => {
  it.each([
    ['4.25 mg', []],
    ['4.5 mg', ['Vial has 2 doses left']],
    ['4.75 mg', ['Vial has 1 dose left']],
    ['4.9 mg', ['Vial has under 1 dose left']],
    ['5 mg', ['Vial is empty']],
    ['2 IU', ['Vial level is unknown']],
  ])('after %s was taken from 5 mg says %j', (takenText, expectedNotes) => {
    const dose = buildRowDose('250 mcg', buildUsedVial(takenText));

    expect(listVialNotes(dose, TODAY)).toEqual(expectedNotes);
  });

  it.each([
    ['1 mg', 'More than your 30-unit syringe holds'],
    ['10 mcg', 'Less than one mark on your syringe'],
    ['2 IU', 'Vial doesn’t convert IU'],
  ])('for %s says "%s"', (doseText, expectedNote) => {
    expect(listVialNotes(buildRowDose(doseText), TODAY)).toEqual([expectedNote]);
  });

  it.each([
    ['2027-02-08', TODAY, []],
    ['2027-02-07', TODAY, ['Vial is past its discard date']],
    ['2027-02-07', '2027-02-05', ['After the vial’s discard date']],
  ])('with discard date %s, seen on %s, says %j', (discardDate, today, expectedNotes) => {
    const dose = buildRowDose('250 mcg', buildVial({ discardDate }));

    expect(listVialNotes(dose, today)).toEqual(expectedNotes);
  });

  it.each([
    [TODAY, ['Vial is empty']],
    ['2027-02-09', []],
  ])('for the taken dose that emptied the vial, seen on %s, says %j', (today, expectedNotes) => {
    const dose = buildRowDose('250 mcg', buildUsedVial('5 mg'), {
      state: 'taken',
      vialId: 'vial-1',
    });

    expect(listVialNotes(dose, today)).toEqual(expectedNotes);
  });

  it('counts doses of the planned amount after a smaller one was taken', () => {
    const dose = buildRowDose('2 mg', buildUsedVial('3.5 mg'), {
      state: 'taken',
      amountTaken: 1.5,
      vialId: 'vial-1',
    });

    expect(listVialNotes(dose, TODAY)).toEqual(['Vial has under 1 dose left']);
  });

  it('counts no doses of the amount of an extra dose', () => {
    const dose = buildRowDose('1.5 mg', buildUsedVial('3.5 mg'), {
      origin: 'unplanned',
      state: 'taken',
      vialId: 'vial-1',
    });

    expect(listVialNotes(dose, TODAY)).toEqual([]);
  });
});
