import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';
import { createAppStore } from '@/store/createAppStore';
import { registerBackgroundTasks } from '@/store/registerBackgroundTasks';

const store = createAppStore(createPhoneAdapters());
registerBackgroundTasks(store);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { store }));
