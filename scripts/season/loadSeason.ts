import fs from 'node:fs';
import path from 'node:path';
import { sortBy } from 'es-toolkit';
import type { DataSet } from '@/src/domain/dataSet';
import { InputError } from '../common/command';
import { checkBands } from './checkBands';
import { checkReferences } from './checkReferences';
import { checkTimes } from './checkTimes';
import { describeFault } from './fault';
import { readSeasonFiles } from './readFiles';
import type { SeasonFiles } from './schema';
import { toDataSet } from './toDataSet';

/** Reads a folder of season files, or refuses it with every fault that it has. */
export function loadSeason(folder: string): DataSet {
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`${folder}: there is no such folder`);
  }
  const { info, files, faults, complete } = readSeasonFiles(folder);
  faults.push(...checkBands(files));
  // With a whole file unread, every mention of its rows would be a fault of its own.
  if (complete) faults.push(...checkReferences(files, info), ...checkTimes(files));

  if (!info || faults.length > 0) {
    const lines = sortBy(faults, ['file', 'line']).map((fault) =>
      describeFault({ ...fault, file: path.join(path.basename(folder), fault.file) }),
    );
    throw new InputError(lines.join('\n'));
  }
  const checked = files as SeasonFiles;
  return toDataSet(info, info.authority === 'US' ? withLightSnowRain(checked) : checked);
}

/** The FAA prints no column for light snow with rain, and directs crews to light freezing rain. */
function withLightSnowRain(files: SeasonFiles): SeasonFiles {
  const copyColumn = (file: SeasonFiles['holdover']) => ({
    ...file,
    rows: file.rows.map((row) => ({ light_snow_rain: row.light_freezing_rain, ...row })),
  });
  const copiedLimit = files.limits.rows
    .filter(({ condition }) => condition === 'light_freezing_rain')
    .map((row) => ({ ...row, condition: 'light_snow_rain' as const }));
  return {
    ...files,
    holdover: copyColumn(files.holdover),
    adjusted: copyColumn(files.adjusted),
    limits: { ...files.limits, rows: [...copiedLimit, ...files.limits.rows] },
  };
}
