import 'intl-pluralrules';
import 'react-native-get-random-values';
import './src/text/i18n';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
