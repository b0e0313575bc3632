export type LoadFailure =
  'sessions_unreadable' | 'store_unreadable' | 'store_corrupt' | 'store_newer';
