import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { Pager } from '../../src/platform/phone/Pager.js';

const setPage = jest.fn();
const onIndex = jest.fn();

const pagerAt = (index) => (
  <Pager index={index} onIndex={onIndex}>
    {['one', 'two', 'three', 'four'].map((name) => (
      <Text key={name}>{name}</Text>
    ))}
  </Pager>
);

function openAt(index) {
  render(pagerAt(index));
  screen.UNSAFE_getByType(PagerView).instance.setPage = setPage;
}

const native = () => screen.UNSAFE_getByType('RNCViewPager');
const arriveAt = (position) => fireEvent(native(), 'pageSelected', { nativeEvent: { position } });
const drag = () =>
  fireEvent(native(), 'pageScrollStateChanged', { nativeEvent: { pageScrollState: 'dragging' } });
const sentTo = () => setPage.mock.calls.flat();

test('the pager opens at its index, and reports a swipe without repeating it', () => {
  openAt(1);
  expect(native().props.initialPage).toBe(1);
  [1, 2].forEach(arriveAt);
  screen.rerender(pagerAt(2));
  expect([onIndex.mock.calls, sentTo()]).toEqual([[[2]], []]);
});

test('the pager follows its index, and reports no page on the way', () => {
  openAt(0);
  [1, 3].forEach((index) => screen.rerender(pagerAt(index)));
  [1, 2, 3].forEach(arriveAt);
  expect([onIndex.mock.calls, sentTo()]).toEqual([[], [1, 3]]);
  arriveAt(2);
  expect(onIndex.mock.calls).toEqual([[2]]);
});

test('a finger that catches the pager on its way has the last word', () => {
  openAt(0);
  screen.rerender(pagerAt(3));
  drag();
  arriveAt(1);
  expect(onIndex.mock.calls).toEqual([[1]]);
});
