import { registerRootComponent } from 'expo';
import { App } from './App';
import { prepareOfflineStart } from './src/services/adapters/offlineStart';

prepareOfflineStart();
registerRootComponent(App);
