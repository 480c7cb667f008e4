import {createNavigationContainerRef} from '@react-navigation/native';
import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import {App} from './App';
import {createServices} from './services';

/** Starts the services and registers the root component. Takes the arguments of `createServices`. */
export function registerApp(serviceOptions) {
  const services = createServices(serviceOptions);
  const startup = services.start();
  const navigationRef = createNavigationContainerRef();
  const Root = () => <App services={services} startup={startup} navigationRef={navigationRef} />;
  AppRegistry.registerComponent(appConfig.name, () => Root);
  return {services, navigationRef};
}
