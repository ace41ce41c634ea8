import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries must run offline to reach the phone's own cache, and retrying a refusal would only prolong it.
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0, refetchOnWindowFocus: false },
    },
  });
}
