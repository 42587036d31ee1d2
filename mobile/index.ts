import 'intl-pluralrules';
import 'react-native-get-random-values';
import './src/text/i18n';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/services/crashReports.service';
import { installForOffline } from './src/services/offlineApp.service';

void startCrashReports();
installForOffline();
registerRootComponent(App);
