import { nativePorts } from '@/native/nativePorts';
import { startApp } from '@/startApp';

import { sandboxBilling } from '../sandboxBilling';

startApp({ ...nativePorts, billing: sandboxBilling });
