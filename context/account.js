import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState } from "react";
import { useStore } from "zustand";

const AccountContext = createContext(null);

function createQueryClient() {
  // Queries read SQLite: they work offline, and only a commit makes them stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function AccountProvider({ account, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    return account.database.subscribeToCommits(({ tables }) => {
      queryClient.invalidateQueries({
        predicate: (query) => query.meta?.tables.some((table) => tables.has(table)),
      });
    });
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Returns the signed-in account; see `sync/account.js`. */
export function useAccount() {
  return use(AccountContext);
}

/** @param {(status: import("../sync/syncEngine").SyncStatus) => unknown} selector */
export function useSyncStatus(selector) {
  return useStore(useAccount().syncEngine.statusStore, selector);
}
