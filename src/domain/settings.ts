import type { TableType } from './tables';
import type { TempUnit } from './temperature';
import type { TimeZone } from './time';

export const ALERT_MODES = ['lower', 'upper', 'both'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export interface Settings {
  authorityId: string;
  tableType: TableType;
  alertMode: AlertMode;
  timeZone: TimeZone;
  tempUnit: TempUnit;
}

/** The default authority comes from the data package. */
export const DEFAULT_SETTINGS: Omit<Settings, 'authorityId'> = {
  tableType: 'standard',
  alertMode: 'both',
  timeZone: 'local',
  tempUnit: 'C',
};
