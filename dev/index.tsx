import { bundledData, pdfAssets } from '@/generated';
import { launchApp } from '@/src/launch';
import { createPlatformServices } from '@/src/platform/services';
import { DevPanel } from './DevPanel';
import { createOffsetClock } from './offsetClock';
import { createRecordingScheduler } from './recordingScheduler';
import { createSwitchableScheduler } from './switchableScheduler';

const clock = createOffsetClock();
const services = createPlatformServices({ clock, data: bundledData, pdfAssets });
const recorder = createRecordingScheduler(clock);
const scheduler = createSwitchableScheduler(services.scheduler, recorder);

launchApp(
  { ...services, scheduler },
  <DevPanel clock={clock} scheduler={scheduler} recorder={recorder} />,
);
