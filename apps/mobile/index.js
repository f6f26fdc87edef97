import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createLocalNotifications } from './src/device/native/createLocalNotifications';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';

// Android runs this file for a notification event without mounting Root, and Metro loads an
// imported module only at its first use, so the call must be here.
const localNotifications = createLocalNotifications();

function Root(buildConfiguration) {
  const [deviceServices] = useState(() =>
    createNativeDeviceServices(buildConfiguration, localNotifications),
  );
  return createElement(App, { deviceServices });
}

AppRegistry.registerComponent(appName, () => Root);
