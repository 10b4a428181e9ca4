import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../services/dates.js';

// Polling, unlike a timer set for midnight, also follows a change of time zone or of the phone's date.
const DATE_CHECK_INTERVAL_MILLISECONDS = 10_000;

// Queries read local data, so they run offline, and only a published change makes them stale.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 };

const ServiceContext = createContext(null);
const TodayContext = createContext(null);

/** Returns the context that services take as their first parameter. */
export function useServiceContext() {
  return useContext(ServiceContext);
}

/** Returns today's date as YYYY-MM-DD, and renders again when it changes. */
export function useToday() {
  return useContext(TodayContext);
}

async function reloadQueries(queryClient, predicate) {
  // Invalidation alone keeps a first load that began before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

function useCurrentDate(context, queryClient) {
  const [today, setToday] = useState(() => getToday(context));

  useEffect(() => {
    function checkDate() {
      if (getToday(context) === today) return;
      setToday(getToday(context));
      reloadQueries(queryClient, () => true);
    }
    const interval = setInterval(checkDate, DATE_CHECK_INTERVAL_MILLISECONDS);
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [context, queryClient, today]);

  return today;
}

export function ServiceProvider({ context, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
  const today = useCurrentDate(context, queryClient);

  useEffect(
    () =>
      context.changes.addChangeListener((topics) =>
        reloadQueries(queryClient, (query) => query.meta.topics.some((topic) => topics.includes(topic))),
      ),
    [context, queryClient],
  );

  return (
    <ServiceContext value={context}>
      <TodayContext value={today}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </TodayContext>
    </ServiceContext>
  );
}
