import { startBackgroundTask } from '@/shell/background-task';
import { launch } from '@/shell/launch';
import { createPhoneServices } from '@/shell/phone-services';
import type { StoreOpener } from '@/shell/store-opener';
import { createUnattendedApp } from '@/shell/unattended';

const unattended = createUnattendedApp(() => open());
const open: StoreOpener = launch(createPhoneServices(unattended));

startBackgroundTask(() => unattended.refresh({ isManual: false }));
