import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';

function Root(buildConfiguration) {
  const [deviceServices] = useState(() => createNativeDeviceServices(buildConfiguration));
  return createElement(App, { deviceServices });
}

AppRegistry.registerComponent(appName, () => Root);
