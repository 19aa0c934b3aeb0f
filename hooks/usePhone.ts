import { createContext, use } from 'react';

import type { Phone } from '@/services/phone';

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone needs the App component above it');
  return phone;
}
