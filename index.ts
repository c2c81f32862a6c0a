import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeServices } from '@/services/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API server');

registerRootComponent(() => createElement(App, { apiUrl, services: nativeServices }));
