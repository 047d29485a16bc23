import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** Moves only the cells that are out of place, and never the one with the focus, which would lose it. */
function putInOrder(parent) {
  const cells = [...parent.children].sort((a, b) => a.dataset.index - b.dataset.index);
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused < 0 ? cells.length >> 1 : focused;
  for (let place = still - 1; place >= 0; place -= 1)
    if (cells[place].nextSibling !== cells[place + 1]) cells[place + 1].before(cells[place]);
  for (let place = still + 1; place < cells.length; place += 1)
    if (cells[place].previousSibling !== cells[place - 1]) cells[place - 1].after(cells[place]);
}

/** A list reuses its cells in any order. Screen readers, the Tab key and selections follow the page's own. */
export function ListCell({ ref, index, ...props }) {
  const cell = useRef();
  useImperativeHandle(ref, () => cell.current);
  useEffect(() => putInOrder(cell.current.parentNode), [index]);
  return <View ref={cell} dataSet={{ index }} {...props} />;
}
