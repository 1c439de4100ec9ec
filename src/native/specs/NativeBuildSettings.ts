import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getServerUrl(): string;
  hasMapsKey(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
