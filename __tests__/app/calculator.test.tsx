import { screen } from 'expo-router/testing-library';
import { MINUTE } from '@/src/domain/time';
import { createPackageWithoutFluid } from '../support/fixtureSeason';
import { advanceTime, relaunchApp, renderApp } from '../support/renderApp';
import {
  calculateSnow,
  enterSnow,
  getButton,
  getRadio,
  pressButton,
  selectFluid,
  selectOption,
  selectRadio,
  typeText,
} from '../support/userActions';

describe('OAT field', () => {
  test('the ± key sets the sign', async () => {
    await renderApp();
    await typeText('OAT', '5');
    await pressButton('Change the sign');
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('−5');
  });

  test.each([
    ['', /^Enter the outside air temperature/],
    ['-', /^Not a number/],
    ['1e1', /^Not a number/],
    ['0x5', /^Not a number/],
    ['5-', /^Not a number/],
    ['15.1', /^Out of range/],
  ])('"%s" gets a message and stays in the field', async (oat, expectedMessage) => {
    await renderApp();
    await calculateSnow({ oat });
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue(oat);
    expect(screen).toHavePathname('/');
  });

  test('switching the unit converts the typed value', async () => {
    await renderApp();
    await typeText('OAT', '-3.1');
    await selectRadio('°F');
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('26.4');
  });

  test('Result shows a Fahrenheit entry in both units', async () => {
    await renderApp();
    await selectRadio('°F');
    await calculateSnow({ oat: '23' });
    expect(screen.getByText('−5 °C (23 °F)')).toBeVisible();
  });
});

describe('fluid selection', () => {
  test('changing the type clears the product', async () => {
    await renderApp();
    await selectFluid();
    await selectRadio('Type II');
    expect(getButton('Product')).toHaveTextContent('Choose a product');
  });

  test('a dilution that the new product lacks is cleared, not replaced', async () => {
    await renderApp();
    await selectFluid('Type IV', 'Generic Type IV', '75/25');
    await selectOption('Product', 'Inland Technologies ECO-SHIELD');
    expect(getRadio('75/25')).toBeDisabled();
    expect(screen.queryByRole('radio', { name: /^\d+\/\d+$/, checked: true })).toBeNull();
  });

  test('the fluid is remembered after a relaunch', async () => {
    const device = await renderApp();
    await selectFluid();
    await relaunchApp(device);
    expect(getButton('Product')).toHaveTextContent('Generic Type IV');
    expect(getRadio('100/0')).toBeChecked();
  });

  test('nothing is selected if a data update removed the remembered fluid', async () => {
    const device = await renderApp();
    await selectFluid();
    device.installPackage(createPackageWithoutFluid('iv-generic'));
    await relaunchApp(device);
    expect(screen.queryByRole('radio', { name: /^Type/, checked: true })).toBeNull();
  });
});

describe('weather expiry', () => {
  test('weather is not remembered after a relaunch', async () => {
    const device = await renderApp();
    await enterSnow();
    await relaunchApp(device);
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('');
    expect(getRadio('Snow')).not.toBeChecked();
  });

  test.each([
    [30 * MINUTE, '-5'],
    [30 * MINUTE + 1, ''],
  ])('after %i ms the OAT is "%s"', async (age, expectedOat) => {
    const device = await renderApp();
    await enterSnow();
    await advanceTime(device, age);
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue(expectedOat);
  });

  test('an open Result is withdrawn when its weather expires', async () => {
    const device = await renderApp();
    await calculateSnow();
    await advanceTime(device, 31 * MINUTE);
    expect(screen.queryByText('Start HOT Clock')).toBeNull();
    expect(screen.getByText('Weather entered over 30 min ago has been cleared.')).toBeVisible();
  });
});

describe('conditional questions', () => {
  test.each([
    ['Aluminum', '11–18'],
    ['Composite', '6–12'],
  ])('Type I on %s gives %s min', async (surface, expectedRange) => {
    await renderApp();
    await selectRadio('Type I');
    await selectRadio(surface);
    await enterSnow('-2');
    await pressButton('Calculate');
    expect(screen.getByText(expectedRange)).toBeVisible();
  });

  test('Type III requires the speed class', async () => {
    await renderApp();
    await calculateSnow({ type: 'Type III', product: 'AllClear AeroClear MAX' });
    expect(screen.getByRole('alert')).toHaveTextContent('Choose the one for your aircraft.');
  });

  test('snow requires an intensity', async () => {
    await renderApp();
    await selectFluid();
    await typeText('OAT', '-5');
    await selectRadio('Snow');
    await pressButton('Calculate');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose an intensity.');
  });

  test('a generic fluid needs no LOUT at the warmest listed LOUT', async () => {
    await renderApp();
    await calculateSnow({ oat: '-23' });
    expect(screen).toHavePathname('/result');
  });

  test('a generic fluid requires a LOUT below the warmest listed LOUT', async () => {
    await renderApp();
    await calculateSnow({ oat: '-24' });
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the LOUT/);
  });

  test('an entered LOUT is applied', async () => {
    await renderApp();
    await calculateSnow({ oat: '-24' });
    await typeText('LOUT', '-23.5');
    await pressButton('Calculate');
    expect(screen.getByText('Fluid not usable: OAT below LOUT (−23.5 °C)')).toBeVisible();
  });
});
