// The iOS entry: the app over the phone's real services.
import 'react-native-get-random-values';
import React from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { deviceServices } from './src/services';
import { keepWordsOutOfLogs } from './src/services/quietLogs';
import { createJournalApp } from './src/store/create';

keepWordsOutOfLogs();
const app = createJournalApp(deviceServices);

AppRegistry.registerComponent(name, () => () => <App {...app} />);
