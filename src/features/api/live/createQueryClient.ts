import {QueryClient, skipToken} from '@tanstack/react-query';

export const createQueryClient = (): QueryClient => {
  // Calls fail fast without a network instead of pausing, so that the user sees why.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
      mutations: {networkMode: 'always'},
    },
  });
  // LiveStore writes and removes these entries, and already keeps unchanged documents identical.
  queryClient.setQueryDefaults(['live'], {
    queryFn: skipToken,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return queryClient;
};
