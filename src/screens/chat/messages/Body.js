import { memo, useState } from 'react';
import { Button } from '../../../components/Button.js';
import { useT } from '../../../hooks/useT.js';
import { startOf } from './code.js';
import { WithCode } from './WithCode.js';
import { Paragraph, Words } from './Words.js';

export const Body = memo(function Body({ body, mentionNames: names, onUnfold }) {
  const t = useT();
  const [unfolded, setUnfolded] = useState(null);
  const shown = unfolded === body ? body : startOf(body);

  function unfold() {
    onUnfold();
    setUnfolded(body);
  }

  return (
    <>
      {shown.includes('`') ? (
        <WithCode body={shown} names={names} />
      ) : (
        <Paragraph>
          <Words text={shown} names={names} />
        </Paragraph>
      )}
      {shown !== body && <Button look="plain" label={t('common.readMore')} onPress={unfold} />}
    </>
  );
});
