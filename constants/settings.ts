import type { Edition } from '@/src/domain/dataSet';
import { counted } from './format/quantities';
import { formatDate } from './format/times';

export const SETTINGS = {
  title: 'Settings',
  authority: 'Authority',
  tableTypeHint: 'Adjusted tables apply when flaps or slats are extended before the fluid goes on.',
  alerts: 'Alerts',
  alertsHint: 'Which limits alert. A single time always does.',
  timeZone: 'Time zone',
  data: 'Data',
  season: 'Season',
  validUntil: 'Valid until',
  ended: 'Ended',
  dataVersion: 'Data version',
  operator: 'Operator',
  operatorName: 'Prepared for',
  fluidList: 'Fluid list',
  fluidCount: (count: number) => counted(count, 'fluid'),
  about: 'About Wingclock',
};

export const PROVISIONAL_CHOICE = {
  title: ({ name }: Edition) => `Use provisional ${name} figures?`,
  body: ({ name, derivedFrom }: Edition) =>
    `This build does not hold the ${name} authority’s own tables. These figures are derived from the ${derivedFrom ?? ''}’s, which rest on the same fluid tests, and are never longer than them. Some mixed conditions have no time, and there is no visibility table. Check them against your operator’s tables.`,
  confirm: 'Use provisional figures',
};

export const ABOUT = {
  title: 'About',
  summary:
    'An offline holdover time calculator, clock and guidance viewer for flight crews and de-icing coordinators.',
  version: (version: string) => `Version ${version}`,
  sourceHeading: 'Where the figures come from',
  source: (edition: Edition) =>
    `${edition.name}: ${edition.derivedFrom ? 'provisional, derived from the ' : ''}${edition.publication}, ${edition.season}, ${edition.issue} of ${formatDate(edition.issuedOn)}.`,
  limitsHeading: 'Limits',
  limits: [
    'No authority has approved Wingclock. Your operator’s de-icing programme and the authority’s publication govern.',
    'The figures are a transcription. An operator must check them against the publication before operational use.',
    'A holdover time is a planning figure. It never replaces the pre-take-off check.',
    'An alert can be silenced by the device. Use Test alert, and keep the clock in view.',
    'Everything stays on this device. Wingclock sends nothing anywhere.',
  ],
};
