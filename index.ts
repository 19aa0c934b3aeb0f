import { nativePorts } from '@/native/nativePorts';

import { startApp } from './startApp';

startApp(nativePorts);
