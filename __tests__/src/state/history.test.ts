import Papa from 'papaparse';
import { createSampleSessions } from '@/dev/sampleHistory';
import { saveSession } from '@/src/db/sessions';
import { stopSession, type Session } from '@/src/domain/clock/session';
import { HOUR } from '@/src/domain/time';
import { openApp } from '@/src/state/openApp';
import { bundledPackage } from '../../support/bundledData';
import { createSession, START_TIME } from '../../support/sessions';
import { createTestDevice } from '../../support/testDevice';

const STOPPED_SESSION = stopSession(createSession(), 'stopped', START_TIME + HOUR);

async function openHistory(sessions: Session[]) {
  const device = await createTestDevice();
  const { history } = await openApp(device.services);
  for (const session of sessions) await saveSession(device.database.sql, session);
  return { device, history };
}

async function exportRows(sessions: Session[]) {
  const { device, history } = await openHistory(sessions);
  await history.getState().exportCsv();
  return Papa.parse(device.recorded.sharedFiles[0]!.text, { header: true, skipEmptyLines: true })
    .data;
}

test('concurrent page loads return each session once, newest first', async () => {
  const sessions = createSampleSessions(bundledPackage, 45, START_TIME);
  const { history } = await openHistory(sessions);
  await history.getState().reload();
  await Promise.all([1, 2, 3].map(() => history.getState().loadMore()));
  expect(history.getState().sessions).toEqual(sessions);
});

describe('export', () => {
  test('has UTC times, inputs, bounds, source, data version and final state', async () => {
    expect(await exportRows([STOPPED_SESSION])).toMatchObject([
      {
        start_utc: '2027-01-12T14:00:00Z',
        stop_utc: '2027-01-12T15:00:00Z',
        fluid: 'Generic Type IV',
        oat_c: '-5',
        condition: 'light_snow',
        lower_min: '45',
        upper_min: '95',
        source: 'Table 20, standard',
        data_version: bundledPackage.version,
        final_state: 'Check surfaces',
      },
    ]);
  });

  test.each(['=1+1', '+A1', '-1+1', '@SUM(A1)'])(
    'escapes the flight number %s',
    async (flightNumber) => {
      expect(await exportRows([{ ...STOPPED_SESSION, flightNumber }])).toMatchObject([
        { flight_number: `'${flightNumber}` },
      ]);
    },
  );

  test('includes sessions beyond the first batch', async () => {
    expect(await exportRows(createSampleSessions(bundledPackage, 400, START_TIME))).toHaveLength(
      400,
    );
  });
});
