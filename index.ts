import Constants from 'expo-constants';

import { startCrashlytics } from '@/native/crashReporter';
import { nativePorts } from '@/native/nativePorts';

import { startApp } from './startApp';

const hasFirebase = Constants.expoConfig?.extra?.hasFirebase === true;

startApp(hasFirebase ? { ...nativePorts, crashes: startCrashlytics() } : nativePorts);
