import { AxiosError } from 'axios';
import i18next from 'i18next';
import { AppRegistry } from 'react-native';
import { http } from 'src/networking';
import App from '../App';
import { phoneSwitches } from './phoneSwitches';

// Airplane mode cuts the customer API. The simulated radio does not go through it.
http.interceptors.request.use(request => {
  if (phoneSwitches().airplane)
    throw new AxiosError('Airplane mode', AxiosError.ERR_NETWORK);
  return request;
});

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
});

AppRegistry.registerComponent('preview', () => App);
AppRegistry.runApplication('preview', {
  rootTag: document.getElementById('root'),
});
