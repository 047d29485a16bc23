import { useState } from 'react';
import { useT } from '../hooks/useT.js';
import { Button } from './Button.js';
import { LinkedText } from './LinkedText.js';

const isLong = (text) => text.length > 400 || text.split('\n').length > 10;

/** What someone wrote. A long text shows its start, until the rest is asked for. */
export function Folded({ text }) {
  const t = useT();
  const [asked, setAsked] = useState(false);
  if (asked || !isLong(text)) return <LinkedText selectable text={text} />;
  return (
    <>
      <LinkedText numberOfLines={4} text={text} />
      <Button look="plain" label={t('common.readMore')} onPress={() => setAsked(true)} />
    </>
  );
}
