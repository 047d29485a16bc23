import { useState } from 'react';
import { useT } from '../hooks/useT.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

const isLong = (text) => text.length > 400 || text.split('\n').length > 10;

/** What someone wrote. A long text shows its start, until the rest is asked for. */
export function Folded({ text }) {
  const t = useT();
  const [asked, setAsked] = useState(false);
  if (asked || !isLong(text)) return <Text selectable>{text}</Text>;
  return (
    <>
      <Text numberOfLines={4}>{text}</Text>
      <Button look="plain" label={t('common.readMore')} onPress={() => setAsked(true)} />
    </>
  );
}
