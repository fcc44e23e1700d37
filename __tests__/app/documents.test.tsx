import { fireEvent, screen } from 'expo-router/testing-library';
import { FailingPdfViewStub } from '@/dev/pdfViewStub';
import { bundledPackage } from '../support/bundledData';
import { relaunchApp, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import {
  calculateSnow,
  pressButton,
  renderRunningClock,
  stopClock,
  typeText,
} from '../support/userActions';

const HOLDOVER_URL = '/document/us-holdover';

describe('"View table"', () => {
  async function viewTableFromResult() {
    await renderApp();
    await calculateSnow();
    await pressButton('View table');
  }

  async function openSessionRecord() {
    await stopClock();
    await pressButton('History');
    await pressButton(/Generic Type IV/);
  }

  test('names the row and column', async () => {
    await viewTableFromResult();
    expect(screen.getByText('Row: Below −3 to −8 °C, 100/0')).toBeVisible();
    expect(screen.getByText('Column: Light snow')).toBeVisible();
  });

  test('does not name the row on another page', async () => {
    await viewTableFromResult();
    await pressButton('Next page');
    expect(screen.queryByText(/^Row:/)).toBeNull();
  });

  test('Back returns to Result', async () => {
    await viewTableFromResult();
    await pressButton('Back');
    expect(screen).toHavePathname('/result');
  });

  test('opens the page from a session', async () => {
    await renderRunningClock();
    await openSessionRecord();
    await pressButton('View table');
    expect(screen.getByText('us-holdover page 21')).toBeVisible();
  });

  test('is unavailable for a session from another data version', async () => {
    const device = await renderRunningClock();
    device.installPackage({ ...bundledPackage, version: 'next-version' });
    await relaunchApp(device);
    await openSessionRecord();
    expect(screen.getByText(/calculated with another data version/)).toBeVisible();
    expect(screen.queryByText('View table')).toBeNull();
  });
});

describe('toolbar', () => {
  async function jumpToPage(text: string) {
    await renderApp({ url: HOLDOVER_URL });
    await typeText('Page number', text);
    fireEvent(screen.getByLabelText('Page number'), 'submitEditing');
  }

  test('goes to the next page', async () => {
    await renderApp({ url: HOLDOVER_URL });
    await pressButton('Next page');
    expect(screen.getByText('us-holdover page 2')).toBeVisible();
  });

  test('jumps to a typed page', async () => {
    await jumpToPage('40');
    expect(screen.getByText('us-holdover page 40')).toBeVisible();
  });

  test('refuses a page that does not exist', async () => {
    await jumpToPage('54');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 1 to 53.');
  });

  test('zooms in', async () => {
    await renderApp({ url: HOLDOVER_URL });
    await pressButton('Zoom in');
    expect(screen.getByText('zoom 1.4')).toBeVisible();
  });
});

describe('search', () => {
  test('a hit jumps to its page', async () => {
    await renderApp({ url: HOLDOVER_URL });
    await pressButton('Search');
    await typeText('Search this document', 'eco-shield');
    await pressButton(/^Page 41/);
    expect(screen.getByText('us-holdover page 41')).toBeVisible();
  });

  test('a document with no text layer says that it cannot be searched', async () => {
    const device = await createTestDevice({
      ...bundledPackage,
      pageTexts: { 'us-holdover': [''] },
    });
    await renderApp({ device, url: HOLDOVER_URL });
    await pressButton('Search');
    expect(screen.getByText(/can’t be searched/)).toBeVisible();
  });
});

test('an unreadable PDF shows the reinstall message', async () => {
  await renderApp({ PdfView: FailingPdfViewStub, url: HOLDOVER_URL });
  expect(screen.getByText('Document unavailable. Reinstall data package.')).toBeVisible();
});
