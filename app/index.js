import {registerRootComponent} from 'expo';
import App from './App';
import {startCrashReports} from './src/services/device/crashReports';
import './src/store/catchUp';

startCrashReports();
registerRootComponent(App);
