import { screen } from 'expo-router/testing-library';
import type { Operator } from '@/src/domain/dataPackage';
import { bundledPackage } from '../support/bundledData';
import { createFixturePackage } from '../support/fixtureSeason';
import { relaunchApp, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import {
  calculateSnow,
  enterSnow,
  getRadio,
  pressButton,
  renderRunningClock,
  selectProvisionalCanada,
  selectRadio,
  startClock,
  stopClock,
} from '../support/userActions';

const PROVISIONAL_MARK = /Provisional: derived from FAA figures/;

test('a setting persists across a relaunch', async () => {
  const device = await renderApp({ url: '/settings' });
  await selectRadio('°F');
  await relaunchApp(device);
  expect(getRadio('°F')).toBeChecked();
});

test('shows the season, its last day and the data version', async () => {
  await renderApp({ url: '/settings' });
  expect(screen.getByText('Winter 2026-2027')).toBeVisible();
  expect(screen.getByText('31 August 2027')).toBeVisible();
  expect(screen.getByText(bundledPackage.version)).toBeVisible();
});

test('About names the source of the figures', async () => {
  await renderApp({ url: '/about' });
  expect(screen.getByText(/^US: FAA Holdover Time Guidelines, Winter 2026-2027/)).toBeVisible();
});

describe('provisional Canadian figures', () => {
  test('are not selected without a confirmation', async () => {
    await renderApp({ url: '/settings' });
    await selectRadio('Canadian');
    await pressButton('Cancel');
    expect(getRadio('US')).toBeChecked();
  });

  test('are marked on Result, Clock and History', async () => {
    await renderApp();
    await selectProvisionalCanada('Calculator');
    await calculateSnow();
    expect(screen.getByText(PROVISIONAL_MARK)).toBeVisible();
    await startClock();
    expect(screen.getByText(PROVISIONAL_MARK)).toBeVisible();
    await stopClock();
    await pressButton('History');
    expect(screen.getByText(PROVISIONAL_MARK)).toBeVisible();
  });
});

describe('changing the authority', () => {
  test('clears the form', async () => {
    await renderApp();
    await calculateSnow();
    await selectProvisionalCanada('Calculator');
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('');
    expect(getRadio('Type IV')).not.toBeChecked();
  });

  test('does not affect a running clock', async () => {
    await renderRunningClock();
    await selectProvisionalCanada('Clock');
    expect(screen.getByText('Until 09:45')).toBeVisible();
    expect(screen.queryByText(PROVISIONAL_MARK)).toBeNull();
  });
});

describe('operator build', () => {
  const createOperatorPackage = (overrides: Partial<Operator>) => ({
    ...bundledPackage,
    version: 'operator',
    operator: { ...bundledPackage.operator, name: 'Test Air', ...overrides },
  });

  test.each(['/', '/settings'])('a preset is locked on %s', async (url) => {
    const device = await createTestDevice(
      createOperatorPackage({ presets: { tableType: 'adjusted' } }),
    );
    await renderApp({ device, url });
    expect(getRadio('Standard')).toBeDisabled();
    expect(screen.getByText('Set by Test Air')).toBeVisible();
  });

  test('a preset overrides the stored value', async () => {
    const device = await renderApp();
    await selectRadio('°F');
    device.installPackage(createOperatorPackage({ presets: { tempUnit: 'C' } }));
    await relaunchApp(device);
    expect(getRadio('°C')).toBeChecked();
  });

  test('a fixed wing surface is applied without a question', async () => {
    const device = await createTestDevice(
      createOperatorPackage({ aircraft: { surface: 'composite' } }),
    );
    await renderApp({ device });
    await selectRadio('Type I');
    await enterSnow('-2');
    await pressButton('Calculate');
    expect(screen.getByText('6–12')).toBeVisible();
  });

  test('a fluid type with no fluids is not offered', async () => {
    await renderApp({ device: await createTestDevice(createFixturePackage()) });
    expect(screen.getByRole('radio', { name: /^Type/ })).toHaveAccessibleName('Type IV');
  });
});
