import WatchKeeper from './watches/WatchKeeper';

export const screens = {
  ShoppingLists: () => require('./ShoppingListsScreen').default,
  ShoppingList: () => require('./ShoppingListScreen').default,
  ListArea: () => require('./ListAreaScreen').default,
};

export const keepers = [WatchKeeper];
