import type { Note } from '@/src/domain/notes';

interface NoteText {
  topic: string;
  /** For the screen on which the note applies. */
  brief: string;
  /** For the list of all notes, and the guidance document. */
  full: string;
}

export const NOTES: Record<Note | 'amber' | 'red', NoteText> = {
  planning: {
    topic: 'A planning figure',
    brief: 'The pre-take-off check still applies.',
    full: 'The time is an estimate for planning, and goes with the pre-take-off check. The fluid gives no protection in flight.',
  },
  shorteners: {
    topic: 'What shortens it',
    brief: 'Wind, jet blast and a cold wing shorten this time.',
    full: 'High wind, jet blast, blowing snow, a heavy rate of precipitation and a skin colder than the air all make the fluid fail sooner.',
  },
  amber: {
    topic: 'Past the lower limit',
    brief:
      'The fluid may already have failed, sooner in heavier precipitation. Check as your programme requires.',
    full: 'The fluid may already have failed, and fails sooner in heavier precipitation. Check the surfaces as your operator’s programme requires.',
  },
  red: {
    topic: 'Past the upper limit',
    brief:
      'No take-off on this time. Contamination check or new treatment, as your programme requires.',
    full: 'Do not take off on this time. A contamination check or a new treatment comes first, as your operator’s programme requires.',
  },
  'no-guidance': {
    topic: 'No guidance',
    brief: 'Assume no protection. Take-off may be prohibited: follow your programme.',
    full: 'Where the tables give no time, no protection can be assumed and take-off may be prohibited. Follow your operator’s programme.',
  },
  'type-i': {
    topic: 'Type I',
    brief: 'The mix must freeze at least 10\u00a0°C below OAT, and its own LOUT still applies.',
    full: 'The freezing point of a Type I mix must be at least 10\u00a0°C below OAT. The fluid’s own LOUT still applies, and Wingclock does not check it.',
  },
  'type-iii': {
    topic: 'Type III',
    brief: 'For fluid applied unheated.',
    full: 'Type III times are for fluid that is applied unheated.',
  },
  generic: {
    topic: 'Generic tables',
    brief: 'Only for a fluid and dilution on the authority’s list of tested fluids.',
    full: 'A generic time holds only if the fluid in use, at that dilution, is on the authority’s list of tested fluids.',
  },
  frost: {
    topic: 'Frost',
    brief: 'Use the coldest OAT between application and take-off.',
    full: 'For frost, look up the coldest OAT between application and take-off.',
  },
  'freezing-fog': {
    topic: 'Freezing fog',
    brief: 'Freezing fog also covers freezing mist and ice crystals.',
    full: 'The freezing fog times also cover freezing mist and ice crystals.',
  },
  snow: {
    topic: 'Snow',
    brief: 'Snow also covers snow grains, snow pellets, and snow with ice crystals.',
    full: 'The snow times also cover snow grains, snow pellets, and snow with ice crystals.',
  },
  'freezing-drizzle': {
    topic: 'Freezing drizzle',
    brief: 'If the drizzle may be freezing rain, use light freezing rain.',
    full: 'If what is falling could be freezing rain rather than freezing drizzle, use the time for light freezing rain.',
  },
  allowance: {
    topic: 'Allowance times',
    brief: 'No check extends an allowance time.',
    full: 'No check extends an allowance time. If the precipitation stops within it and stays stopped, take-off is allowed until 90\u00a0min from the start of the final application. For mixes with rain or drizzle, that holds only if OAT has not fallen.',
  },
};

export const REPORTED_WIND_NOTE =
  'The report shows strong wind or blowing snow. Both shorten this time, as do jet blast and a cold wing.';
