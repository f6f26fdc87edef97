import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createLocalNotifications } from './src/device/native/createLocalNotifications';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';
import { deleteTemporaryFiles } from './src/device/native/fileStorage';

// Android runs this file for a notification event without mounting Root, and Metro loads an
// imported module only at its first use, so the call must be here.
const localNotifications = createLocalNotifications();

// Once for each process, unlike Root. A failure leaves the files to the next launch.
void Promise.allSettled([deleteTemporaryFiles()]);

function Root(buildConfiguration) {
  const [deviceServices] = useState(() =>
    createNativeDeviceServices(buildConfiguration, localNotifications),
  );
  return createElement(App, { deviceServices });
}

AppRegistry.registerComponent(appName, () => Root);
