import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { useT } from '../../../hooks/useT.js';

const TICKS = {
  pending: { icon: 'clock-outline', tone: 'grey', label: 'chat.ticks.pending' },
  failed: { icon: 'alert-circle-outline', tone: 'red', label: 'chat.ticks.failed' },
  sent: { icon: 'check', tone: 'grey', label: 'chat.ticks.sent' },
  read: { icon: 'check-all', tone: 'blue', label: 'chat.ticks.read' },
};

/** How far one's own message has come. */
export function Tick({ state }) {
  const t = useT();
  const { icon, tone, label } = TICKS[state];
  return (
    <View role="img" aria-label={t(label)}>
      <Icon name={icon} tone={tone} size={16} />
    </View>
  );
}

export const tickLabel = (state) => TICKS[state].label;
