import fc from 'fast-check';
import type { Calculation } from '@/src/domain/calculation';
import { limitsOf } from '@/src/domain/clock/session';
import { ALERT_MODES } from '@/src/domain/settings';
import { MINUTE } from '@/src/domain/time';
import { openApp, type App } from '@/src/state/openApp';
import { bundledPackage, usSet } from '../../support/bundledData';
import {
  applyCommand,
  getExpectedAlertTimes,
  type Command,
  type Model,
} from '../../support/clockModel';
import {
  createSessionStart,
  FROST,
  HEAVY_SNOW,
  LIGHT_PELLETS,
  LIGHT_SNOW,
  MODERATE_SNOW,
  START_TIME,
} from '../../support/sessions';
import { createTestDevice, type TestDevice } from '../../support/testDevice';

/** Sessions hold their own figures, so an empty data set keeps each relaunch fast. */
const EMPTY_PACKAGE: typeof bundledPackage = {
  ...bundledPackage,
  sets: [{ ...usSet, fluids: [], frost: [], allowance: [] }],
  documents: [],
};

const calculation = fc.constantFrom<Calculation>(
  LIGHT_SNOW,
  MODERATE_SNOW,
  HEAVY_SNOW,
  FROST,
  LIGHT_PELLETS,
);
const minutesAgo = fc.nat(60);
const command: fc.Arbitrary<Command> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('start'), calculation, minutesAgo }) },
  fc.record({ type: fc.constant('moveStart'), minutesAgo }),
  fc.record({ type: fc.constant('changeWeather'), calculation }),
  fc.record({ type: fc.constant('changeMode'), alertMode: fc.constantFrom(...ALERT_MODES) }),
  fc.record({ type: fc.constant('wait'), minutes: fc.constantFrom(1, 20, 45, 720) }),
  fc.constant({ type: 'stop' }),
  fc.constant({ type: 'deleteOldest' }),
);
/** `crashAfterCalls` is the number of database and scheduler calls that complete before a crash. */
const step = fc.record({ command, crashAfterCalls: fc.option(fc.nat(9), { freq: 2 }) });

const flushPromises = () => new Promise(setImmediate);

/** Opens the app on services that stop responding once the call budget is spent. */
async function launchProcess({ services, database, scheduler }: TestDevice) {
  const budget = { remainingCalls: Infinity };
  const limitCalls = <T extends object>(target: T): T =>
    new Proxy(target, {
      get:
        (object, key) =>
        (...args: unknown[]) =>
          budget.remainingCalls-- > 0
            ? Reflect.get(object, key)(...args)
            : new Promise(() => undefined),
    });
  // SQLite rolls back an open transaction when its process dies.
  await database.sql.exec('ROLLBACK').catch(() => undefined);
  const sql = limitCalls(database.sql);
  const app = await openApp({
    ...services,
    scheduler: limitCalls(scheduler),
    openDatabase: async () => ({ exec: sql.exec, run: sql.run, all: sql.all }),
  });
  await flushPromises();
  return { app, budget };
}

function executeCommand(app: App, device: TestDevice, action: Command): Promise<unknown> {
  const clock = app.clock.getState();
  const now = device.services.clock.now();
  switch (action.type) {
    case 'start':
      return clock.start(
        createSessionStart(action.calculation, now - action.minutesAgo * MINUTE),
        'treated-again',
      );
    case 'moveStart':
      return clock.moveStart(now - action.minutesAgo * MINUTE);
    case 'changeWeather':
      return clock.changeWeather(action.calculation, 'test');
    case 'changeMode':
      return app.settings.getState().change({ alertMode: action.alertMode });
    case 'wait':
      device.addTime(action.minutes * MINUTE);
      return clock.tick();
    case 'stop':
      return clock.stop();
    case 'deleteOldest':
      return app.history.getState().remove(device.getStoredSessions()[0]?.id ?? '');
  }
}

const readActualState = (app: App, device: TestDevice): Model => ({
  now: device.services.clock.now(),
  alertMode: app.settings.getState().settings.alertMode,
  sessions: device.getStoredSessions().map((session) => {
    const limits = limitsOf(session);
    return {
      appliedAt: session.appliedAt,
      isRunning: session.stop === null,
      limits: limits.kind === 'time' ? limits : null,
    };
  }),
});

test('sessions and alerts match the model after any sequence of commands and crashes', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 12 }),
    async (steps) => {
      const device = await createTestDevice(EMPTY_PACKAGE);
      let { app, budget } = await launchProcess(device);
      let model: Model = { now: START_TIME, alertMode: 'both', sessions: [] };

      for (const { command: action, crashAfterCalls } of steps) {
        let isAcknowledged = false;
        budget.remainingCalls = crashAfterCalls ?? Infinity;
        void executeCommand(app, device, action).then(() => (isAcknowledged = true));
        await flushPromises();
        if (crashAfterCalls !== null) {
          budget.remainingCalls = 0;
          ({ app, budget } = await launchProcess(device));
        }

        // An interrupted command is applied entirely or not at all.
        const applied = applyCommand(model, action);
        const allowedStates = isAcknowledged ? [applied] : [applied, model];
        model = readActualState(app, device);
        expect(allowedStates).toContainEqual(model);
        expect(device.scheduler.getPendingAlerts().map(({ date }) => date.getTime())).toEqual(
          getExpectedAlertTimes(model),
        );
      }
      device.database.close();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 1000 });
});
