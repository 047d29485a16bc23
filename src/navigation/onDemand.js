// An area's screens are a script of their own, so that Home doesn't wait for them.
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { text } from '@cadran/common/schemas/fields.js';
import { reloadAppAsync } from 'expo';
import { createElement, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Page } from '../components/Page.js';
import { useT } from '../hooks/useT.js';
import { UNREACHABLE } from '../services/http.js';

const FIRST_AFTER_MS = 1500;
const BETWEEN_MS = 100;

const areas = new Map();
const listeners = new Set();

async function loadArea(load) {
  areas.set(load, await load());
  for (const listener of listeners) listener();
  return areas.get(load);
}

function onLoaded(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** An area's components, once one of its screens has loaded them. */
export const useLoaded = (load) => useSyncExternalStore(onLoaded, () => areas.get(load));

function NotLoaded({ onRetry }) {
  const t = useT();
  // A server that answers, yet not with this script, has been upgraded. Only a new start asks for the new one.
  const online = useSelector((state) => state.status.online);
  const refetch = async () => (await onRetry()) || (online && reloadAppAsync());
  return <Page title={t('common.appName')} query={{ error: UNREACHABLE, refetch }} />;
}

// Not React's `lazy`, which holds a loaded screen back for 300 ms and never tries again after a failure.
export const onDemand = (name, load) =>
  function OnDemand(props) {
    const [{ area, failed }, setOutcome] = useState({ area: areas.get(load) });
    const refetch = useCallback(async () => {
      const loaded = await loadArea(load).catch(() => undefined);
      setOutcome({ area: loaded, failed: !loaded });
      return loaded;
    }, []);

    useEffect(() => void (area || refetch()), [area, refetch]);

    if (area) return createElement(area[`${name}Screen`], props);
    return failed ? (
      <NotLoaded onRetry={refetch} />
    ) : (
      <ActivityIndicator aria-hidden style={StyleSheet.absoluteFill} />
    );
  };

// A module starts when it is first used, and zod takes as long as a whole tap should.
const startSchemas = () => check(text, '');

/** Loads every area soon after the start, one at a time, so that a tap finds its screen ready. */
export function useLoadAhead(screens) {
  useEffect(() => {
    const waiting = [...new Set(screens.map(({ load }) => load)), startSchemas];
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
