import { bundledData, pdfAssets } from '@/generated';
import { launchApp } from '@/src/launch';
import { createPlatformServices } from '@/src/platform/services';

launchApp(createPlatformServices({ clock: Date, data: bundledData, pdfAssets }));
