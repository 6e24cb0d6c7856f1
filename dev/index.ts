import '../global.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { createDevApp } from './createDevApp';

// import() keeps each platform from bundling the other's SQLite.
async function createDevAdapters() {
  return Platform.OS === 'web'
    ? (await import('./browser/createBrowserAdapters')).createBrowserAdapters()
    : (await import('./createPhoneDevAdapters')).createPhoneDevAdapters();
}

// Suspense is not used, because React holds back suspended content for 300 ms.
function DevRoot() {
  const [devApp, setDevApp] = useState<ReactNode>(null);
  useEffect(() => void devAppPromise.then(setDevApp), []);
  return devApp;
}

registerRootComponent(DevRoot);

// Starts without waiting for a render, because a background task has none. It follows
// registerRootComponent, whose module installs the loader that import() needs.
const devAppPromise = createDevAdapters().then(createDevApp);
