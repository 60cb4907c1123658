import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createMemoryStore } from '../../../../test/app/memoryStore';
import stored from '../../../../test/fixtures/stored-lists-v1.json';
import i18n from '../../../locales';
import { startWatch } from '../../../redux/slices/watchesSlice';
import { createStore } from '../../../redux/store';
import WatchButton from './WatchButton';

const [{ product, pack }] = Object.values(stored)[0].record.items;

test.each([
  ['active', [pack.id]],
  ['title', undefined],
])('says "%s" for a pack whose former ids are %j', async (label, formerIds) => {
  const store = createStore({ keyValueStore: createMemoryStore() });
  await store.dispatch(
    startWatch({ product, pack, town: null, offers: [] }, 0),
  );
  render(
    <Provider store={store}>
      <WatchButton
        product={product}
        pack={{ ...pack, id: 'successor', formerIds }}
        offers={[]}
      />
    </Provider>,
  );
  expect(
    await screen.findByLabelText(i18n.t(`lists.watch.${label}`)),
  ).toBeOnTheScreen();
});
