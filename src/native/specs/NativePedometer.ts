import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Reading = {
  totalSteps: number;
  counterId: string;
};

export interface Spec extends TurboModule {
  isAvailable(): boolean;
  /** Emits the current reading, then each change, until stop is called. */
  start(): void;
  stop(): void;
  readonly onReading: CodegenTypes.EventEmitter<Reading>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Pedometer');
