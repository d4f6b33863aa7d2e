import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import { ScreenStoreProvider } from './ScreenStoreProvider';

const Stack = createNativeStackNavigator();

function CounterScreen({ route }) {
  return <Text>{`${route.name} ${useSelector((state) => state.count)}`}</Text>;
}

/** Covers the first screen with the second, then changes the store's count from 0 to 1. */
function editUnderSecondScreen() {
  const store = configureStore({ reducer: { count: (count = 0, { type }) => (type === 'edit' ? count + 1 : count) } });
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}>
          <Stack.Screen name="First" component={CounterScreen} />
          <Stack.Screen name="Second" component={CounterScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  act(() => navigation.navigate('Second'));
  act(() => void store.dispatch({ type: 'edit' }));
  return navigation;
}

it('shows a change of the store only on the top screen', () => {
  editUnderSecondScreen();

  expect(screen.getByText('Second 1')).toBeVisible();
  expect(screen.getByText('First 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('updates a screen when it is uncovered', () => {
  const navigation = editUnderSecondScreen();

  act(() => navigation.goBack());

  expect(screen.getByText('First 1')).toBeVisible();
});
