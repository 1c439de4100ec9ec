export interface PedometerReading {
  /** Steps since the counter was at zero. */
  totalSteps: number;
  /** Changes whenever the counter restarts from zero, such as after a reboot. */
  counterId: string;
}

export interface Pedometer {
  /** Calls listener with the current reading, then with each change. Needs the motion permission. */
  subscribe(listener: (reading: PedometerReading) => void): () => void;
}
