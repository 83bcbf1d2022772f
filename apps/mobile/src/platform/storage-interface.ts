/** Room for the offline copy and for unsent writes. */
export interface DeviceStorage {
  getItem: (key: string) => Promise<string | null | undefined>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  keys: () => Promise<string[]>;
  /** Takes turns with the browser's other tabs, which share this storage. */
  exclusively: (work: () => Promise<void>) => Promise<void>;
  /** Asks a browser not to clear this storage when the disk runs low. */
  protect: () => void;
}

/** Small values that the first frame needs, so they are read without waiting. */
export interface PreferenceStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}
