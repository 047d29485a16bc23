// Draws the rows around those in view, in the page's own flow. A recycling list would give screen readers and the
// Tab key its rows out of order, and in a browser it undoes a scroll that meets an arriving page.
import { Component, createRef } from 'react';

const ROWS = { atFirst: Math.ceil(window.innerHeight / 64), fewestBeyond: 20, beyond: 30 };
const NEAR_THE_END = 32;
const VIEWED_AFTER_MS = 100;

function around({ rows, keyOf }, index, spare, inView = 0) {
  return { pivot: keyOf(rows.at(index)), before: spare, after: inView + spare };
}

// Only a class can read the page just before React changes it.
export class Scroller extends Component {
  state = {};
  frame = createRef();

  static getDerivedStateFromProps(props, state) {
    const { target, indexOf } = props;
    return target === state.target
      ? null
      : { target, ...around(props, indexOf(target), state.target ? ROWS.beyond : ROWS.atFirst) };
  }

  get drawn() {
    const { rows, keyOf } = this.props;
    const found = rows.findIndex((row) => keyOf(row) === this.state.pivot);
    const pivot = found < 0 ? rows.length - 1 : found;
    return {
      start: Math.max(0, pivot - this.state.before),
      end: Math.min(rows.length, pivot + this.state.after + 1),
    };
  }

  cellsInView() {
    const { top, bottom } = this.frame.current.getBoundingClientRect();
    return [...this.frame.current.firstChild.children]
      .map((cell, place) => ({ cell, place, box: cell.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > top && box.top < bottom);
  }

  track() {
    const { scrollTop, scrollHeight, clientHeight } = this.frame.current;
    const { rows, view, isLatest } = this.props;
    const isAtEnd = this.drawn.end === rows.length && scrollHeight - scrollTop - clientHeight < NEAR_THE_END;
    if (isAtEnd || scrollTop < this.top) view.update({ isFollowing: isAtEnd && isLatest });
    this.top = scrollTop;
  }

  follow = () => {
    const { rows, view, isOnScreen } = this.props;
    if (view.isFollowing && isOnScreen) {
      if (this.drawn.end < rows.length) return this.setState(around(this.props, -1, ROWS.beyond));
      this.frame.current.scrollTop = this.frame.current.scrollHeight;
    }
    this.top = this.frame.current.scrollTop;
    return this.onScroll();
  };

  goToTarget() {
    const { target, indexOf, view } = this.props;
    const frame = this.frame.current;
    const cell = frame.firstChild.children[indexOf(target) - this.drawn.start];
    frame.scrollTop = cell
      ? cell.offsetTop - frame.clientHeight * (target.marked ? 0.3 : 0)
      : frame.scrollHeight;
    view.update({ isFollowing: false });
  }

  onScroll = () => {
    this.track();
    this.timer ??= setTimeout(this.look, VIEWED_AFTER_MS);
  };

  look = () => {
    this.timer = null;
    const { rows, onViewed, onStartReached, onEndReached } = this.props;
    const { start, end } = this.drawn;
    const places = this.cellsInView().map(({ place }) => start + place);
    if (places.length === 0) return;
    const [first, last] = [places[0] - ROWS.fewestBeyond, places.at(-1) + ROWS.fewestBeyond];
    if (start > Math.max(0, first) || end < Math.min(rows.length, last))
      this.setState(around(this.props, places[0], ROWS.beyond, places.length));
    if (first < 0) onStartReached();
    if (last > rows.length) onEndReached();
    onViewed(places.map((place) => rows[place]));
  };

  componentDidMount() {
    this.goToTarget();
    this.onScroll();
    this.sizes = new ResizeObserver(this.follow);
    for (const part of [this.frame.current, this.frame.current.firstChild]) this.sizes.observe(part);
  }

  getSnapshotBeforeUpdate() {
    if (this.frame.current.scrollTop < this.top - NEAR_THE_END) this.track();
    return this.cellsInView();
  }

  componentDidUpdate(props, state, wereInView) {
    const anchor = wereInView.find(({ cell }) => cell.isConnected);
    // Most browsers have already made up for rows that came or went above.
    const shift = anchor ? anchor.cell.getBoundingClientRect().bottom - anchor.box.bottom : 0;
    if (state.target !== this.state.target) this.goToTarget();
    else if (Math.abs(shift) >= 1) this.frame.current.scrollTop += shift;
    this.follow();
  }

  componentWillUnmount() {
    this.sizes.disconnect();
    clearTimeout(this.timer);
  }

  render() {
    const { rows, keyOf, renderRow } = this.props;
    const { start, end } = this.drawn;
    return (
      <div ref={this.frame} onScroll={this.onScroll} style={FRAME}>
        <div style={AT_THE_FOOT}>
          {rows.slice(start, end).map((row) => (
            <div key={keyOf(row)}>{renderRow(row)}</div>
          ))}
        </div>
      </div>
    );
  }
}

const FRAME = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'hidden auto',
};
const AT_THE_FOOT = { marginTop: 'auto' };
