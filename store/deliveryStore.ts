import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DeliveryTimes } from '@/types/notifications';

export const deliveryStore = create<{ deliveryTimes: DeliveryTimes }>()(
  persist(() => ({ deliveryTimes: {} }), {
    name: 'notification-deliveries',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
