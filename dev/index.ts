/* eslint-disable @typescript-eslint/no-require-imports -- Each branch imports code that fails on the other platform. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import type { Services } from '../src/services/services';

const services: Services =
  process.env.EXPO_OS === 'web'
    ? require('./browser/browserServices').setUpBrowserServices()
    : require('./phoneServices').setUpPhoneServices();

registerRootComponent(() => createElement(App, { services }));
