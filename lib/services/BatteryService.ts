export interface BatteryStatus {
  /** A whole number from 0 to 100, or null if the device does not report a level. */
  levelPct: number | null;
  isCharging: boolean;
}

export interface BatteryService {
  getStatus(): Promise<BatteryStatus>;
  /** Calls `listener` when the system reports a change. Android omits most level changes. */
  onChange(listener: () => void): () => void;
}
