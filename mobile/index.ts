import { registerRootComponent } from 'expo';
import { App } from './App';
import { prepareOfflineStart } from './src/services/adapters/offlineStart';
import { prepareQrDecoder } from './src/services/adapters/qrDecoder';

prepareOfflineStart();
prepareQrDecoder();
registerRootComponent(App);
