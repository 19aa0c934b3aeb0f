import '@expo/metro-runtime';
import './controls/frame.css';

import { createElement } from 'react';

import { startApp } from '@/startApp';

import { browserPorts } from './browser/browserPorts';
import { loadBrowserFonts } from './browser/loadBrowserFonts';
import { DevControls } from './controls/DevControls';

loadBrowserFonts().catch(browserPorts.crashes.record);
startApp(browserPorts, createElement(DevControls));
