import { compareFluids } from '@/src/domain/compare';
import type { Aircraft } from '@/src/domain/fluids';
import { fromCelsius } from '@/src/domain/temperature';
import { usSet } from '../../support/bundledData';

const compareInLightSnow = (oatC: number, fleet: Partial<Aircraft> = {}) =>
  compareFluids(
    usSet,
    { tableType: 'standard', condition: 'light_snow', oat: fromCelsius(oatC), rotationKt: null },
    fleet,
  );

test('lists the longest lower limit first within each type', () => {
  const { usable } = compareInLightSnow(-5);
  expect(usable).toHaveLength(4);
  for (const { candidates } of usable) {
    const lowerLimits = candidates.map(({ answer }) => answer.lower);
    expect(lowerLimits).toEqual(lowerLimits.toSorted((first, second) => second - first));
  }
});

test('gives the margin to the LOUT', () => {
  const candidates = compareInLightSnow(-5).usable.flatMap((group) => group.candidates);
  expect(candidates.find(({ fluid }) => fluid.id === 'iv-inland-eco-shield')?.loutMargin).toBe(205);
});

test('lists a fluid below its LOUT as unusable', () => {
  const candidate = compareInLightSnow(-26).unusable.find(
    ({ fluid }) => fluid.id === 'iv-inland-eco-shield',
  );
  expect(candidate?.answer.kind).toBe('below-lout');
});

test('omits variants that do not match the fleet', () => {
  const typeI = compareInLightSnow(-5, { surface: 'composite' }).usable.find(
    ({ fluidType }) => fluidType === 'I',
  );
  expect(typeI?.candidates.map(({ variant }) => variant)).toEqual(['composite']);
});
