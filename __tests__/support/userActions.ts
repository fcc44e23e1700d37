import { fireEvent, screen } from 'expo-router/testing-library';
import { flushUpdates, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const getRadio = (name: Name) => screen.getByRole('radio', { name });

async function pressElement(element: ReturnType<typeof getButton>) {
  fireEvent.press(element);
  await flushUpdates();
}

export const pressButton = (name: Name) => pressElement(getButton(name));
export const selectRadio = (name: Name) => pressElement(getRadio(name));
/** On iOS, which these tests simulate, a tab has the button role. */
export const openTab = pressButton;

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export const getPickerItems = (): { label: string; value: string }[] =>
  screen.getByTestId('picker-wheel').props.items;

export async function selectOption(pickerName: string, optionLabel: string) {
  await pressButton(pickerName);
  const item = getPickerItems().find(({ label }) => label.replace(/\s/g, ' ') === optionLabel);
  if (!item) throw new Error(`Picker "${pickerName}" has no option "${optionLabel}"`);
  fireEvent(screen.getByTestId('picker-wheel'), 'valueChange', item.value);
  await pressButton('Done');
}

export async function selectFluid(
  type = 'Type IV',
  product = `Generic ${type}`,
  dilution = '100/0',
) {
  await selectRadio(type);
  await selectOption('Product', product);
  await selectRadio(dilution);
}

export async function enterSnow(oat = '-5', intensity = 'Light') {
  await typeText('OAT', oat);
  await selectRadio('Snow');
  await selectRadio(intensity);
}

export async function enterLightPellets() {
  await typeText('OAT', '-4');
  await selectOption('More conditions', 'Ice pellets or small hail');
  await selectRadio('Light');
  await selectOption('Mixed with', 'Nothing else');
}

interface SnowInputs {
  type?: string;
  product?: string;
  oat?: string;
  intensity?: string;
}

/** Defaults to generic Type IV, 100/0, at −5 °C in light snow: 45–95 min. */
export async function calculateSnow({ type, product, oat, intensity }: SnowInputs = {}) {
  await selectFluid(type, product);
  await enterSnow(oat, intensity);
  await pressButton('Calculate');
}

export async function startClock(startDigits?: string) {
  await pressButton('Start HOT Clock');
  if (startDigits) await typeText(/^Start time/, startDigits);
  await pressButton('Start clock');
}

export async function stopClock() {
  await pressButton('Stop');
  await pressButton('Stop clock');
}

export async function editStartTime(startDigits: string) {
  await pressButton('Edit start time');
  await typeText(/^Start time/, startDigits);
  await pressButton('Save start time');
}

export async function changeSnowIntensity(intensity: string) {
  await pressButton('Weather changed');
  await selectRadio(intensity);
  await pressButton('Confirm new weather');
}

export async function changeSetting(optionName: string, nextTab: string) {
  await openTab('Settings');
  await selectRadio(optionName);
  await openTab(nextTab);
}

export async function selectProvisionalCanada(nextTab: string) {
  await openTab('Settings');
  await selectRadio('Canadian');
  await pressButton('Use provisional figures');
  await openTab(nextTab);
}

export async function renderRunningClock({
  device,
  ...inputs
}: SnowInputs & { device?: TestDevice } = {}) {
  const activeDevice = await renderApp({ device });
  await calculateSnow(inputs);
  await startClock();
  return activeDevice;
}
