import { createContext, use } from 'react';
import { guardServices } from './guard-services';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

/** Effects depend on the identity of a service, so each is guarded once. */
const guardedServicesCache = new WeakMap<Services, Services>();

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  const guardedServices = guardedServicesCache.get(services) ?? guardServices(services);
  guardedServicesCache.set(services, guardedServices);
  return guardedServices;
}
