import type { Input } from '@/src/domain/answer';
import type { NumberProblem } from '@/src/domain/decimal';
import { ROTATION_RANGE_KT } from '@/src/domain/fluids';
import { LOUT_RANGE, OAT_RANGE, type TempUnit } from '@/src/domain/temperature';
import { formatKnots, formatTemperature } from './format/quantities';

export const CALCULATOR = {
  title: 'Calculator',
  calculate: 'Calculate',
  compare: 'Compare',
  chooseType: 'Choose a fluid type.',
  chooseProduct: 'Choose a product',
  noTableForFleet: 'This fluid has no table for your operator’s aircraft. Choose another.',
  moreConditions: 'More…',
  moreConditionsLabel: 'More conditions',
  flipSign: 'Change the sign',
  flipLoutSign: 'Change the sign of the LOUT',
  snowIntensity: 'Snow intensity',
  heaviestIntensity: 'Intensity of the heaviest precipitation',
  reportedIntensity: 'The report allows nothing lighter. Remove it if it no longer holds.',
  mixedWith: 'Mixed with',
  chooseMix: 'Choose what else is falling',
  useVisibility: 'Use visibility',
  pickByHand: 'Pick by hand',
  prevailingVisibility: 'Prevailing visibility',
  chooseVisibility: 'Choose',
  visibilityUnit: 'Visibility unit',
  daylight: 'Day or night',
  loutCaption: 'LOUT of the fluid in the truck',
  speedClassCaption: 'Take-off speed class',
  celsius: '°C',
  knots: 'kt',
  staleWeather: 'Weather entered over 30\u00a0min ago has been cleared.',
};

const MISSING: Record<Input, string> = {
  fluid: 'Choose a product.',
  dilution: 'Choose a dilution.',
  variant: 'Choose the one for your aircraft.',
  oat: 'Enter the outside air temperature.',
  condition: 'Choose a condition.',
  intensity: 'Choose an intensity.',
  mix: 'Choose what the pellets are mixed with.',
  visibility: 'Choose the visibility.',
  daylight: 'Choose day or night.',
  lout: 'Some fluids of this type are not usable this cold. Enter the LOUT of the one in the truck.',
  rotation: 'Enter the rotation speed.',
};

const temperatureRange = ({ min, max }: typeof OAT_RANGE, unit: TempUnit) =>
  `${formatTemperature(min, unit)} to ${formatTemperature(max, unit)}`;

export function allowedRange(input: Input, unit: TempUnit): string {
  if (input === 'oat') return temperatureRange(OAT_RANGE, unit);
  if (input === 'lout') return temperatureRange(LOUT_RANGE, 'C');
  return `${ROTATION_RANGE_KT.min} to ${formatKnots(ROTATION_RANGE_KT.max)}`;
}

export function problemMessage(input: Input, problem: NumberProblem, unit: TempUnit): string {
  switch (problem) {
    case 'missing':
      return MISSING[input];
    case 'unreadable':
      return `Not a number. Enter it like ${input === 'rotation' ? '135' : '−5 or −5.5'}.`;
    case 'out-of-range':
      return `Out of range. Enter ${allowedRange(input, unit)}.`;
  }
}
