import { formatTemperature } from '@/constants/format/quantities';
import { REPORT } from '@/constants/report';
import { useSettings } from '@/hooks/useSettings';
import { readReport } from '@/src/domain/metar/read';
import type { Tenths } from '@/src/domain/temperature';
import { Notice } from '@/src/ui/Notice';

/** Warns if `oat` is warmer than the report's temperature, since that can lengthen the time. */
export function ReportedOatNotice({ reportText, oat }: { reportText: string; oat: Tenths }) {
  const { tempUnit } = useSettings();
  const reportedOat = readReport(reportText).report?.temperature?.value;
  if (reportedOat === undefined || oat <= reportedOat) return null;
  return <Notice message={REPORT.describeWarmerOat(formatTemperature(reportedOat, tempUnit))} />;
}
