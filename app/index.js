import {registerRootComponent} from 'expo';
import App from './App';
import {startCrashReports} from './src/services/device/crashReports';

startCrashReports();
registerRootComponent(App);
