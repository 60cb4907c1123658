import Config from 'react-native-config';
import { registerApp } from './App';
import { createPhoneServices } from './native';

registerApp(createPhoneServices(Config));
