import { counted } from './format/quantities';

export const COMPARE = {
  title: 'Compare',
  holdoverTimes: 'Holdover times',
  allowanceTimes: 'Allowance times',
  margin: (degrees: string) => `${degrees} above LOUT`,
  genericMargin: (degrees: string) => `At least ${degrees} above LOUT`,
  loutNotChecked: 'LOUT not checked',
  unusable: (count: number) => `${counted(count, 'option')} with no time`,
  noneUsable: 'No fluid has a time in this weather.',
  emptyTitle: 'No weather to compare in',
  empty: 'Enter the OAT and the condition in the Calculator.',
};
