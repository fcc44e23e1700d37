import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import {
  calculateSnow,
  enterLightPellets,
  enterSnow,
  getButton,
  pressButton,
  typeText,
} from '../support/userActions';

test('requires the weather but no fluid', async () => {
  await renderApp();
  await pressButton('Compare');
  expect(screen.getByText('Choose a condition.')).toBeVisible();
  expect(screen.queryByText('Choose a fluid type.')).toBeNull();
});

test('a tap selects the fluid', async () => {
  await renderApp();
  await enterSnow();
  await pressButton('Compare');
  await pressButton(/^Kilfrost ABC-S Plus, 100\/0/);
  expect(getButton('Product')).toHaveTextContent('Kilfrost ABC-S Plus');
});

test('a LOUT refusal links to Compare', async () => {
  await renderApp();
  await calculateSnow({ product: 'Kilfrost ABC-S Plus', oat: '-30' });
  await pressButton('Fluids usable at −30 °C');
  expect(screen).toHavePathname('/compare');
});

test('Type I reads "LOUT not checked"', async () => {
  await renderApp();
  await enterSnow('-40');
  await pressButton('Compare');
  expect(getButton(/^Type I, aluminum/)).toHaveTextContent(/LOUT not checked/);
});

test('unusable fluids are collapsed until requested', async () => {
  await renderApp();
  await enterSnow('-40');
  await pressButton('Compare');
  expect(screen.queryAllByText(/^OAT below LOUT/)).toHaveLength(0);
  await pressButton(/options with no time$/);
  expect(screen.queryAllByText(/^OAT below LOUT/)).not.toHaveLength(0);
});

test('ice pellets list no time until the rotation speed is entered', async () => {
  await renderApp();
  await enterLightPellets();
  await pressButton('Compare');
  expect(screen.queryAllByText(/^\d+ min$/)).toHaveLength(0);
  await typeText('Rotation speed', '135');
  expect(screen.queryAllByText(/^\d+ min$/)).not.toHaveLength(0);
});

test('applies the sign check', async () => {
  await renderApp();
  await enterSnow('12');
  await pressButton('Compare');
  expect(screen.getByText('Is it really +12 °C?')).toBeVisible();
});
