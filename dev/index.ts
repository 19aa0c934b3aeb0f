import '@expo/metro-runtime';
import './controls/frame.css';

import { createElement } from 'react';

import { startApp } from '@/startApp';

import { browserPorts } from './browser/browserPorts';
import { DevControls } from './controls/DevControls';

startApp(browserPorts, createElement(DevControls));
