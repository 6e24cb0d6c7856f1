import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';
import { createAppStore } from '@/store/createAppStore';

const store = createAppStore(createPhoneAdapters());

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { store }));
