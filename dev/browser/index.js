import './globals';
import { AppRegistry } from 'react-native';
import { registerApp } from '../../App';
import { name as appName } from '../../app.json';
import { offerDisplaySettings } from './display';
import { createBrowserServices } from './services';

registerApp(createBrowserServices());
offerDisplaySettings();

// A phone has its fonts from the start, and keeps them offline.
Promise.all(Array.from(document.fonts, font => font.load())).then(() =>
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  }),
);
