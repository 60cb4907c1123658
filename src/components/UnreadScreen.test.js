import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import i18n from '../locales';
import UnreadScreen from './UnreadScreen';

const Stack = createStackNavigator();

const show = collection =>
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Unread">
          {() => <UnreadScreen title="Копие" collection={collection} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

test('a collection that is being read shows as loading, under its title', () => {
  show({ status: 'unread' });
  expect(screen.getByText('Копие')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('one that could not be read can be tried again', () => {
  const retry = jest.fn();
  show({ status: 'failed', retry });
  fireEvent.press(screen.getByText(i18n.t('common.retry')));
  expect(retry).toHaveBeenCalledTimes(1);
});
