import fs from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { getButton, openTab } from '../support/userActions';

describe.each([1])('a database stored with schema version %i', (version) => {
  async function renderStoredDatabase(url: string) {
    const device = await createTestDevice();
    await device.database.sql.exec(
      fs.readFileSync(`__tests__/fixtures/database-version-${version}.sql`, 'utf8'),
    );
    await renderApp({ device, url });
  }

  test('keeps its running clock and time zone', async () => {
    await renderStoredDatabase('/clock');
    expect(screen.getByText('Until 14:45Z')).toBeVisible();
  });

  test('keeps a past session with its flight and changes', async () => {
    await renderStoredDatabase('/session/past');
    expect(screen.getByText('XMP214 · Take-off 14:30Z')).toBeVisible();
    expect(screen.getByText('From 14:00Z to 13:58Z')).toBeVisible();
    expect(screen.getByText('14:10Z · Weather changed')).toBeVisible();
  });

  test('keeps its remembered fluid', async () => {
    await renderStoredDatabase('/clock');
    await openTab('Calculator');
    expect(getButton('Product')).toHaveTextContent('Generic Type IV');
  });
});
