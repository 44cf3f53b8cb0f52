import '@expo/metro-runtime';

import { launch } from '@/shell/launch';

import { DevFrame } from './panel/dev-frame';
import { devServices } from './services';

launch(devServices, DevFrame);
