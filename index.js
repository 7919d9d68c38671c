/* global BUILD_SETTINGS -- declared by metro.transformer.js */
import {AppRegistry} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {createNativeDependencies} from './adapters/create-native-dependencies';
import App from './App';
import {name as appName} from './app.json';

const dependencies = createNativeDependencies(BUILD_SETTINGS);

function NativeApp() {
  return (
    <App dependencies={dependencies} initialMetrics={initialWindowMetrics} />
  );
}

AppRegistry.registerComponent(appName, () => NativeApp);
