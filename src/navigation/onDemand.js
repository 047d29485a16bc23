// An area's screens are a script of their own, so that Home doesn't wait for them.
import { createElement, useCallback, useEffect, useState } from 'react';
import { Page } from '../components/Page.js';
import { useT } from '../hooks/useT.js';
import { UNREACHABLE } from '../services/http.js';

const FIRST_AFTER_MS = 1500;
const BETWEEN_MS = 100;

const areas = new Map();

const loadArea = async (load) => areas.set(load, await load()).get(load);

// Not React's `lazy`, which holds a loaded screen back for 300 ms and never tries again after a failure.
export const onDemand = (name, load) =>
  function OnDemand(props) {
    const t = useT();
    const [{ area, error }, setOutcome] = useState({ area: areas.get(load) });
    const refetch = useCallback(
      () =>
        loadArea(load).then(
          (loaded) => setOutcome({ area: loaded }),
          () => setOutcome({ error: UNREACHABLE }),
        ),
      [],
    );

    useEffect(() => void (area || refetch()), [area, refetch]);

    if (area) return createElement(area[`${name}Screen`], props);
    return error ? <Page title={t('common.appName')} query={{ error, refetch }} /> : null;
  };

/** Loads every area soon after the start, one at a time, so that a tap finds its screen ready. */
export function useLoadAhead(screens) {
  useEffect(() => {
    const waiting = [...new Set(screens.map(({ load }) => load))];
    let timer = setTimeout(async function loadNext() {
      await loadArea(waiting.shift()).catch(() => null);
      if (waiting.length > 0) timer = setTimeout(loadNext, BETWEEN_MS);
    }, FIRST_AFTER_MS);
    return () => {
      waiting.length = 0;
      clearTimeout(timer);
    };
  }, [screens]);
}
