import { router } from 'expo-router';

import type { Trip } from '@/types/records';

export function openCatch(id: string): void {
  router.push({ pathname: '/catch/[id]', params: { id } });
}

export function openTrip({ id, state }: Pick<Trip, 'id' | 'state'>): void {
  router.push(state === 'active' ? '/session' : { pathname: '/trip/[id]', params: { id } });
}

export function openTripForm(id: string): void {
  router.push({ pathname: '/trip/edit/[id]', params: { id } });
}

export function replaceWithTrip(id: string): void {
  router.replace({ pathname: '/trip/[id]', params: { id } });
}
