/** Spread into a query's options to keep its data on the phone, for offline use and fast starts. */
export const persistedQuery = { meta: { isPersisted: true }, gcTime: Infinity };
