import { HOUR } from '@/src/domain/time';
import { openApp } from '@/src/state/openApp';
import { createSessionStart, FROST } from '../../support/sessions';
import { createTestDevice } from '../../support/testDevice';

async function launchAndSync(services: Parameters<typeof openApp>[0]) {
  const app = await openApp(services);
  await app.alerts.getState().sync();
  return app;
}

test('a launch schedules alerts that were saved but never scheduled', async () => {
  const device = await createTestDevice();
  const scheduler = {
    ...device.scheduler,
    schedule: () => Promise.reject(new Error('Process killed')),
  };
  const app = await launchAndSync({ ...device.services, scheduler });
  await app.clock.getState().start(createSessionStart());

  await launchAndSync(device.services);
  expect(device.getPendingAlertTimes()).toEqual(['14:45', '15:35']);
});

test('a launch cancels alerts whose session was stopped', async () => {
  const device = await createTestDevice();
  const scheduler = {
    ...device.scheduler,
    cancel: () => Promise.reject(new Error('Process killed')),
  };
  const app = await launchAndSync({ ...device.services, scheduler });
  await app.clock.getState().start(createSessionStart());
  await app.alerts.getState().sync();
  await app.clock.getState().stop();
  expect(device.getPendingAlertTimes()).toHaveLength(2);

  await launchAndSync(device.services);
  expect(device.getPendingAlertTimes()).toEqual([]);
});

test('auto-stop does not cancel a 12-hour frost alert that is still being delivered', async () => {
  const device = await createTestDevice();
  const app = await launchAndSync(device.services);
  await app.clock.getState().start(createSessionStart(FROST));
  await app.alerts.getState().sync();
  jest.spyOn(device.scheduler, 'pending').mockResolvedValue(device.scheduler.getPendingAlerts());
  const cancel = jest.spyOn(device.scheduler, 'cancel');

  device.addTime(12 * HOUR);
  await app.clock.getState().tick();
  await app.alerts.getState().sync();
  expect(app.clock.getState().running).toBeNull();
  expect(cancel).not.toHaveBeenCalled();
});
