import { Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createMemoryStore } from '../../test/app/memoryStore';
import { reportCrash } from '../api/crashReports';
import i18n from '../locales';
import { createStore } from '../redux/store';
import { ServicesContext } from '../services/context';
import CrashGuard from './CrashGuard';

jest.mock('../api/crashReports', () => ({
  reportCrash: jest.fn(() => () => {}),
}));

test('a screen that fails to draw is reported, and the app can start again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = {
    keyValueStore: createMemoryStore(),
    crashes: { watch: () => {} },
  };
  let failure = new TypeError('broken');
  const Fragile = () => {
    if (failure) {
      throw failure;
    }
    return <Text>drawn</Text>;
  };
  render(
    <ServicesContext value={services}>
      <Provider store={createStore(services)}>
        <CrashGuard>
          <Fragile />
        </CrashGuard>
      </Provider>
    </ServicesContext>,
  );
  expect(reportCrash).toHaveBeenCalledWith(failure);

  failure = null;
  fireEvent.press(screen.getByText(i18n.t('more.crash.restart')));
  expect(screen.getByText('drawn')).toBeOnTheScreen();
});
