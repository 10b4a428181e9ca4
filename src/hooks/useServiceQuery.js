import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServiceContext } from '../context/ServiceContext.js';

// Function names are not unique after minification, so each service gets a number for its query key.
const serviceIds = new Map();

function getServiceId(service) {
  if (!serviceIds.has(service)) serviceIds.set(service, serviceIds.size);
  return serviceIds.get(service);
}

/**
 * Loads `service(context, ...parameters)`, and again after a change to one of `topics` or of today's date.
 * `service` must be a module-level function, and must not resolve to undefined.
 */
export function useServiceQuery(
  service,
  parameters,
  { topics, isEnabled = true, keepsPreviousData = false },
) {
  const context = useServiceContext();
  return useQuery({
    queryKey: [getServiceId(service), parameters, topics],
    queryFn: () => service(context, ...parameters),
    meta: { topics },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
