import '@shopify/flash-list/jestSetup';

import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Text} from 'react-native';

import {RecyclingList} from './RecyclingList';

const RESIZE_EVENT = {nativeEvent: {layout: {x: 0, y: 0, width: 400, height: 150}}};

const onRender = jest.fn();

const buildList = names => (
  <Profiler id="list" onRender={onRender}>
    <RecyclingList
      data={names}
      keyExtractor={name => name}
      renderItem={({item}) => <Text>{item}</Text>}
    />
  </Profiler>
);

const getLayoutHandler = element => element.props.onLayout ?? getLayoutHandler(element.parent);

jest.useFakeTimers();

test.each([
  ['was removed', ['first']],
  ['moved up', ['second']],
])('a late layout event of a row that %s does not throw', (_, remainingNames) => {
  render(buildList(['first', 'second']));
  const staleHandler = getLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList(remainingNames));

  expect(() => act(() => staleHandler(RESIZE_EVENT))).not.toThrow();
});

test('a row that changes its height triggers a layout pass', () => {
  render(buildList(['first', 'second']));
  onRender.mockClear();

  act(() => getLayoutHandler(screen.getByText('first'))(RESIZE_EVENT));

  expect(onRender).toHaveBeenCalled();
});
