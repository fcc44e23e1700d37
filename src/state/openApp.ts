import { loadPageTexts } from '@/src/db/reference';
import { recallChoice } from '@/src/domain/form/fluidEdits';
import { EMPTY_FORM } from '@/src/domain/form/form';
import { createAlertsStore } from './alertsStore';
import { createCalculatorStore } from './calculatorStore';
import { createClockStore } from './clockStore';
import { createHistoryStore } from './historyStore';
import { openData } from './openData';
import type { Services } from './services';
import { createSettingsStore } from './settingsStore';
import { createStorage } from './storage';

/** Builds the stores from what is stored, and ties together those that follow one another. */
export async function openApp(services: Services) {
  const { db, reference, preferences, running } = await openData(services);
  const { fluidChoice = EMPTY_FORM.choice, alertsBannerSeen = false, ...chosen } = preferences;

  const storage = createStorage(db);
  const settings = createSettingsStore(storage, reference, chosen);
  const choice = recallChoice(settings.getState().dataSet, fluidChoice);
  const calculator = createCalculatorStore(storage, services.clock, choice);
  const clock = createClockStore(storage, services, running);
  const alerts = createAlertsStore(storage, services, { clock, settings }, alertsBannerSeen);
  const history = createHistoryStore(storage, services);

  // Before the first frame, so that it shows the right light, or no clock after an auto-stop.
  const ticking = clock.getState().tick();
  if (running) await ticking;

  settings.subscribe((state, before) => {
    if (state.dataSet !== before.dataSet) calculator.getState().edit(() => EMPTY_FORM);
    void alerts.getState().sync();
  });
  clock.subscribe((state, before) => {
    calculator.getState().dropStaleWeather();
    if (state.running !== before.running) void alerts.getState().sync();
    // "Holdover expired" from the previous session must not stay on the lock screen.
    if (state.running && state.running.id !== before.running?.id)
      void services.scheduler.dismissDelivered();
  });
  void alerts.getState().sync();

  return {
    services,
    reference,
    storage,
    settings,
    calculator,
    clock,
    alerts,
    history,
    loadPageTexts: (documentId: string) => storage.read((sql) => loadPageTexts(sql, documentId)),
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;
