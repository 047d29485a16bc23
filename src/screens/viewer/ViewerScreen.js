import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Awaiting } from '../../components/Awaiting.js';
import { IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Page } from '../../components/Page.js';
import { PageFrame } from '../../components/PageFrame.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { isDenial } from '../../store/saved.js';
import { viewerApi } from '../../store/viewerApi.js';
import { Playback } from './Playback.js';
import { Preview } from './Preview.js';

/** The props of the button that saves the file. It asks for a new link, as the one on screen may be old. */
function useSave(server, refetch) {
  const t = useT();
  const { save, shares } = usePlatform().viewer;
  const action = useAction(async () => {
    const file = await refetch().unwrap();
    await save(server + file.url, file).catch(() => showToast(t('viewer.notSaved'), 'error'));
  });
  return {
    ...action,
    icon: shares ? 'share-variant' : 'download',
    label: t(shares ? 'viewer.share' : 'viewer.download'),
  };
}

export function ViewerScreen({ route }) {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  const server = useSelector((state) => state.session.server);
  const { data, error, refetch } = viewerApi.viewedFile.useQuery({ id: route.params.id });
  const save = useSave(server, refetch);
  // A refetch may bring other links, and following them would start the file again.
  const [{ file, failure }, setOpened] = useState({});
  if (data && !file) setOpened({ file: data });

  async function onFailure(reported) {
    const latest = reported.type !== 'refused' && (await refetch());
    // A player doesn't say why it failed. If its link still holds, the fault is the file's.
    const isUnplayable = reported.type === 'unplayed' && !latest.error && latest.data?.url === file.url;
    setOpened({
      file,
      failure: isUnplayable ? { type: 'refused', message: t('viewer.unplayable') } : reported,
    });
  }

  const retry = useAction(async () => setOpened({ file: await refetch().unwrap() }));

  if (!file || isDenial(error)) {
    return (
      <Page title={t('viewer.title')}>
        <Awaiting query={{ error, refetch }} />
      </Page>
    );
  }

  const title = (data ?? file).name;
  const aside = save.busy ? <ActivityIndicator aria-label={t('common.loading')} /> : <IconButton {...save} />;
  const [medium] = file.mime.split('/');

  if (failure) {
    const isRefused = failure.type === 'refused';
    return (
      <Page {...{ title, aside }}>
        <EmptyState
          icon={isRefused ? 'file-alert-outline' : 'cloud-alert-outline'}
          title={t(isRefused ? 'viewer.notShown' : 'errors.notLoaded')}
          message={failure.message || t(error ? 'errors.unreachable' : 'viewer.interrupted')}
          action={isRefused ? save : { ...retry, label: t('common.retry') }}
        />
      </Page>
    );
  }

  return (
    <PageFrame broad {...{ title, aside }}>
      <View style={[styles.fill, { marginBottom: bottom }]}>
        {medium === 'video' || medium === 'audio' ? (
          <Playback address={server + file.url} isVideo={medium === 'video'} {...{ title, onFailure }} />
        ) : (
          <Preview address={server + file.previewUrl} {...{ title, onFailure }} />
        )}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
