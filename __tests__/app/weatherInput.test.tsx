import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import {
  calculateSnow,
  getRadio,
  pressButton,
  selectFluid,
  selectOption,
  selectProvisionalCanada,
  selectRadio,
  typeText,
} from '../support/userActions';

const SNOW_REPORT = 'KBUF 121354Z 27008KT 3/4SM -SN OVC009 M03/M04 A2990 RMK AO2 T10331039';
const OLD_REPORT = SNOW_REPORT.replace('121354Z', '121229Z');

async function pasteReport(clipboardText: string | null) {
  const device = await renderApp();
  await selectFluid();
  device.setClipboard(clipboardText);
  await pressButton('Paste METAR');
}

describe('visibility', () => {
  async function checkVisibility(oat: string, distance: string, daylight: string) {
    await renderApp();
    await calculateSnow({ oat });
    await pressButton('Check against visibility');
    await selectOption('Prevailing visibility', distance);
    await selectRadio(daylight);
  }

  test('a manually selected intensity is marked as unchecked', async () => {
    await renderApp();
    await calculateSnow({ oat: '-16' });
    expect(screen.getByText('9–30')).toBeVisible();
    expect(screen.getByText('Not checked against visibility')).toBeVisible();
  });

  test('¾ SM at night turns "light" snow at −16 °C into 2–9 min', async () => {
    await checkVisibility('-16', '¾ SM', 'Night');
    await pressButton('Calculate');
    expect(screen.getByText('2–9')).toBeVisible();
    expect(screen.getByText('¾ SM at night')).toBeVisible();
  });

  test('the intensity follows a change of OAT', async () => {
    await checkVisibility('-1', '½ SM', 'Day');
    expect(screen.getByText('½ SM by day: moderate snow')).toBeVisible();
    await typeText('OAT', '-0.9');
    expect(screen.getByText('½ SM by day: heavy snow')).toBeVisible();
  });

  test('is not offered by a data set without a visibility table', async () => {
    await renderApp();
    await selectProvisionalCanada('Calculator');
    await selectRadio('Snow');
    expect(screen.queryByText('Use visibility')).toBeNull();
  });
});

describe('Paste METAR', () => {
  test('fills the form', async () => {
    await pasteReport(SNOW_REPORT);
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('−3.3');
    expect(getRadio('Snow')).toBeChecked();
  });

  test('shows the station, the age and the groups that were read', async () => {
    await pasteReport(SNOW_REPORT);
    expect(screen.getByText('KBUF, issued 6 min ago')).toBeVisible();
    expect(
      screen.getByText('−3.3 °C from T10331039; ¾ SM from 3/4SM; weather from -SN'),
    ).toBeVisible();
  });

  test('reported snow requires day or night', async () => {
    await pasteReport(SNOW_REPORT);
    await pressButton('Calculate');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose day or night.');
  });

  test('a report over 90 minutes old is not applied if its age is declined', async () => {
    await pasteReport(OLD_REPORT);
    await pressButton('Cancel');
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('');
  });

  test('a report over 90 minutes old is applied once its age is accepted', async () => {
    await pasteReport(OLD_REPORT);
    await pressButton('Accept its age and use it');
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('−3.3');
  });

  test('a report can be typed if the clipboard is refused', async () => {
    await pasteReport(null);
    await typeText('METAR or SPECI', SNOW_REPORT.toLowerCase());
    await pressButton('Use report');
    expect(screen.getByLabelText('OAT')).toHaveDisplayValue('−3.3');
  });

  test.each([
    ['a TAF', 'TAF KBUF 121120Z 1212/1312 27008KT 2SM -SN', /This is a TAF/],
    ['two reports', `${SNOW_REPORT}\n${SNOW_REPORT}`, /several reports/],
    ['overlong text', 'X'.repeat(2001), /over 2,000 characters/],
  ])('refuses %s by name', async (_name, text, expectedMessage) => {
    await pasteReport(text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an unknown group is shown and no condition is proposed', async () => {
    await pasteReport(SNOW_REPORT.replace('-SN', '-SN -FZRAA'));
    expect(screen.getByText('Not understood: -FZRAA. Choose the condition.')).toBeVisible();
    expect(getRadio('Snow')).not.toBeChecked();
  });

  test('an OAT warmer than the report is marked on Result', async () => {
    await pasteReport(SNOW_REPORT);
    await selectRadio('Day');
    await typeText('OAT', '-2');
    await pressButton('Calculate');
    expect(screen.getByText('This OAT is warmer than the report’s −3.3 °C.')).toBeVisible();
  });

  test('gusts of 25 kt put the wind note on Result', async () => {
    await pasteReport(SNOW_REPORT.replace('27008KT', '27008G25KT'));
    await selectRadio('Day');
    await pressButton('Calculate');
    expect(screen.getByText(/^The report shows strong wind/)).toBeVisible();
  });
});
