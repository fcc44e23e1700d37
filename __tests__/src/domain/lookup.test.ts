import fc from 'fast-check';
import type { Answer } from '@/src/domain/answer';
import { CONDITIONS } from '@/src/domain/conditions';
import { DILUTIONS } from '@/src/domain/fluids';
import { lookUp } from '@/src/domain/lookup';
import { TABLE_TYPES } from '@/src/domain/tables';
import {
  canadianSet,
  createQuery,
  readSourceCsv,
  summarizeAnswer,
  usSet,
  type QueryOverrides,
} from '../../support/bundledData';

const TYPE_I = { fluidId: 'i-generic', dilution: null } as const;
const PELLETS = {
  fluidId: 'iv-kilfrost-abc-s-plus',
  condition: 'light_pellets',
  rotationKt: 135,
} as const;

test.each<[QueryOverrides, string]>([
  [{}, '45-95'],
  [{ oatC: -3 }, '55-110'],
  [{ oatC: -3.1 }, '45-95'],
  [{ oatC: -10, condition: 'freezing_drizzle' }, '25-60'],
  [{ oatC: -10.1, condition: 'freezing_drizzle' }, 'no-guidance'],
  [{ oatC: -10.1, condition: 'light_snow_rain' }, 'no-guidance'],
  [{ condition: 'heavy_snow' }, 'no-guidance'],
  [{ condition: 'other' }, 'no-guidance'],
  [{ oatC: -24 }, 'needs-input'],
  [{ oatC: -24, loutC: -24 }, '3-10'],
  [{ oatC: -24, loutC: -23.9 }, 'below-lout'],
  [{ oatC: -40, loutC: -50 }, 'below-lout'],
  [{ dilution: null }, 'needs-input'],
  [{ dilution: '50/50', oatC: -3.1 }, 'not-usable'],
  [{ dilution: '50/50', oatC: -3.1, condition: 'frost' }, 'not-usable'],
  [{ fluidId: 'ii-generic' }, '20-40'],
  [{ fluidId: 'iv-inland-eco-shield', oatC: -30 }, 'below-lout'],
  [{ fluidId: 'iv-inland-eco-shield', dilution: '75/25' }, 'not-usable'],
  [{ ...TYPE_I, variant: 'aluminum', oatC: -2 }, '11-18'],
  [{ ...TYPE_I, variant: 'composite', oatC: -2 }, '6-12'],
  [TYPE_I, 'needs-input'],
  [PELLETS, '50-50'],
  [{ ...PELLETS, tableType: 'adjusted' }, '38-38'],
  [{ ...PELLETS, rotationKt: null }, 'needs-input'],
  [{ ...PELLETS, dilution: '75/25' }, 'no-guidance'],
  [{ ...PELLETS, fluidId: 'iv-generic' }, 'no-guidance'],
  [{ ...PELLETS, fluidId: 'iii-allclear-aeroclear-max', variant: 'low_speed' }, 'no-guidance'],
])('US %j gives %s', (overrides, expected) => {
  expect(summarizeAnswer(lookUp(usSet, createQuery(overrides)))).toBe(expected);
});

describe('provisional Canadian set', () => {
  test.each<[QueryOverrides, string]>([
    [{}, '45-95'],
    [{ condition: 'very_light_snow' }, '95-95'],
    [{ fluidId: 'iv-kilfrost-abc-s-plus' }, '110-120'],
    [{ fluidId: 'iv-kilfrost-abc-s-plus', tableType: 'adjusted' }, '84-91'],
    [{ condition: 'frost' }, '600-600'],
    [{ condition: 'snow_freezing_fog' }, 'no-guidance'],
    [{ condition: 'light_snow_rain' }, 'no-guidance'],
    [{ condition: 'moderate_snow_rain', oatC: 1 }, 'no-guidance'],
  ])('%j gives %s', (overrides, expected) => {
    expect(summarizeAnswer(lookUp(canadianSet, createQuery(overrides)))).toBe(expected);
  });

  test('cites no table number', () => {
    expect(lookUp(canadianSet, createQuery())).toMatchObject({ source: { tableNumber: null } });
  });
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 2027, numRuns: 20_000 };
  const queries = fc
    .constantFrom(...usSet.fluids)
    .chain((fluid) =>
      fc.record({
        fluidId: fc.constant(fluid.id),
        variant: fc.constantFrom(...fluid.holdover.map(({ variant }) => variant)),
        dilution: fluid.type === 'I' ? fc.constant(null) : fc.constantFrom(...DILUTIONS),
        tableType: fc.constantFrom(...TABLE_TYPES),
        condition: fc.constantFrom(...CONDITIONS),
        oatC: fc.integer({ min: -400, max: 50 }).map((tenths) => tenths / 10),
        rotationKt: fc.integer({ min: 90, max: 160 }),
      }),
    )
    .map(createQuery);

  function isNoLongerThan(answer: Answer, limit: Answer): boolean {
    if (answer.kind !== 'time') return true;
    return limit.kind === 'time' && answer.lower <= limit.lower && answer.upper <= limit.upper;
  }

  test('there is never a time below the LOUT', () => {
    const louts = readSourceCsv('lout.csv');
    const property = fc.property(queries, (query) => {
      const lout = louts.find(
        (row) =>
          row.fluid === query.fluidId &&
          row.dilution === query.dilution &&
          row.variant === (query.variant ?? ''),
      );
      const isBelowLout = lout !== undefined && query.oat! < Number(lout.lout_c) * 10;
      return !isBelowLout || lookUp(usSet, query).kind === 'below-lout';
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('an adjusted time never exceeds the standard time', () => {
    const property = fc.property(queries, (query) =>
      isNoLongerThan(
        lookUp(usSet, { ...query, tableType: 'adjusted' }),
        lookUp(usSet, { ...query, tableType: 'standard' }),
      ),
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('a provisional Canadian time never exceeds the US time', () => {
    const property = fc.property(queries, (query) =>
      isNoLongerThan(lookUp(canadianSet, query), lookUp(usSet, query)),
    );
    fc.assert(property, RUN_OPTIONS);
  });
});
