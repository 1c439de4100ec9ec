import 'react-native-get-random-values';
import './global.css';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { runBackgroundTask } from './src/lib/backgroundTask';
import { createServices } from './src/lib/createServices';
import { registerBackgroundFetch } from './src/native/adapters/backgroundFetch';
import { createDevice } from './src/native/adapters/device';
import { createNativeViews } from './src/native/adapters/views';

const services = createServices(createDevice());
const views = createNativeViews();

function Root() {
  return <App services={services} views={views} initialMetrics={initialWindowMetrics} />;
}

void registerBackgroundFetch(() => runBackgroundTask(services));
AppRegistry.registerComponent(appName, () => Root);
