import { type Resource, useDevice } from '@casita/client';
import type { Device } from '@casita/contracts';
import { useLocalSearchParams } from 'expo-router';

/** Returns the device that the route's `[id]` segment names. */
export function useRouteDevice(): Resource<Device | null> {
  return useDevice(useLocalSearchParams<{ id: string }>().id);
}
