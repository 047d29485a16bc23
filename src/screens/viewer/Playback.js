import { useState } from 'react';
import { Notice } from '../../components/Notice.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';

export function Playback({ address, title, isVideo, onFailure }) {
  const t = useT();
  const { Player } = usePlatform().viewer;
  const [soundOnly, setSoundOnly] = useState(false);
  return (
    <>
      {isVideo && soundOnly && <Notice tone="orange" message={t('viewer.noPicture')} />}
      <Player
        {...{ address, title }}
        onError={() => onFailure({ type: 'unplayed' })}
        onNoPicture={() => setSoundOnly(true)}
      />
    </>
  );
}
