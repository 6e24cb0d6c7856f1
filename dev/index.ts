import '../global.css';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createDevApp } from './createDevApp';

// import() keeps each platform from bundling the other's SQLite.
async function createDevAdapters() {
  return Platform.OS === 'web'
    ? (await import('./browser/createBrowserAdapters')).createBrowserAdapters()
    : (await import('./createPhoneDevAdapters')).createPhoneDevAdapters();
}

const DevApp = lazy(async () => ({ default: await devAppPromise }));
registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));

// Starts without waiting for a render, because a background task has none. It follows
// registerRootComponent, whose module installs the loader that import() needs.
const devAppPromise = createDevAdapters().then(createDevApp);
