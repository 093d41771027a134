import { expect, it } from 'vitest';
import { COFFEE, ENERGY_DRINK } from '../../test/support/builders';
import { validateDrinkForm } from './drinkForm';

const FORM = { ...ENERGY_DRINK, caffeineMg: '160 mg', volumeMl: '473' };

it.each(['500 ml', '50cl', '0,5 l', '0.5 liter', '16.9 oz', '16.9 fl. oz.', '16.9 fl.oz'])(
  'reads the volume "%s" as 500 ml',
  (volumeMl) => {
    expect(validateDrinkForm({ ...FORM, volumeMl }, null).value?.volumeMl).toBe(500);
  },
);

it.each([
  ['name', '🔋'.repeat(40)],
  ['caffeineMg', '1'],
  ['caffeineMg', '600'],
  ['volumeMl', '50'],
  ['volumeMl', '1,000'],
])('accepts %s at its limit "%s"', (field, text) => {
  expect(validateDrinkForm({ ...FORM, [field]: text }, null).errors).toEqual({});
});

it.each([
  ['name', ' \n'],
  ['name', 'a'.repeat(41)],
  ['caffeineMg', '0'],
  ['caffeineMg', '601'],
  ['caffeineMg', '32 mg/100 ml'],
  ['volumeMl', '49'],
  ['volumeMl', '1001'],
])('reports only %s for %j', (field, text) => {
  expect(Object.keys(validateDrinkForm({ ...FORM, [field]: text }, null).errors)).toEqual([field]);
});

it('collapses whitespace in the name', () => {
  expect(validateDrinkForm({ ...FORM, name: ' Volt\n Açaí ' }, null).value?.name).toBe('Volt Açaí');
});

it('keeps the volume of a copied drink under 50 ml', () => {
  expect(
    validateDrinkForm({ ...FORM, volumeMl: '30' }, { ...COFFEE, volumeMl: 30 }).value?.volumeMl,
  ).toBe(30);
});
