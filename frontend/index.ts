import { registerRootComponent } from 'expo';

import './global.css';
import { DeviceApp } from './src/DeviceApp';

registerRootComponent(DeviceApp);
