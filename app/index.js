import {registerRootComponent} from 'expo';
import App from './App';
import {startCrashReports} from './src/services/crashReports';
// Modules load when first used, but a tap in the tray can start the app with no screen.
import './src/services/tray';

startCrashReports();
registerRootComponent(App);
