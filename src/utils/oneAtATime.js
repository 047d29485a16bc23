/** Gives a function that runs each `work` once the one before has ended, well or not. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (work) => {
    const done = last.then(work);
    last = done.catch(() => null);
    return done;
  };
}
