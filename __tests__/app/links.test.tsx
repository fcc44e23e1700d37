import { screen } from 'expo-router/testing-library';
import { bundledPackage } from '../support/bundledData';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const TABLE_URL = '/document/us-holdover?table=iv-generic.standard';

test.each([
  ['/result?oat=abc', 'Nothing to show yet', '/'],
  ['/compare', 'No weather to compare in', '/'],
  ['/weather-change', /^No clock running/, '/'],
  ['/session/unknown', 'No such session', '/history'],
  ['/document/unknown', 'No such document', '/documents'],
  [`${TABLE_URL}&version=old`, 'No such document', '/documents'],
  [
    `${TABLE_URL}&version=${bundledPackage.version}&row=99&column=0`,
    'No such document',
    '/documents',
  ],
  ['/unknown', 'Not found', '/'],
])('%s shows a message and a way back', async (url, expectedMessage, expectedPathname) => {
  await renderApp({ url });
  expect(screen.getByText(expectedMessage)).toBeVisible();
  await pressButton(/^Go to/);
  expect(screen).toHavePathname(expectedPathname);
});
