import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useT } from '../../hooks/useT.js';
import { PLACES } from '../search/places.js';
import { ProposalCard } from './ProposalCard.js';

export function Prompt({ text }) {
  return (
    <View style={[styles.prompt, { backgroundColor: useTheme().tones.blue.tint }]}>
      <Text selectable variant="bodyLarge">
        {text}
      </Text>
    </View>
  );
}

function Source({ source }) {
  const t = useT();
  const { navigate } = useNavigation();
  const { icon, label, to } = PLACES[source.kind];
  return (
    <Touchable role="link" onPress={() => navigate(...to(source))} style={styles.source}>
      <Icon name={icon} tone="blue" size={18} />
      <Text variant="labelLarge" tone="blue" numberOfLines={2} style={styles.fill}>
        {source.title ?? t(label)}
      </Text>
    </Touchable>
  );
}

// Only ever text, with no link to tap: what a model writes may have been planted in something that it read.
function Answer({ answer, sources }) {
  const t = useT();
  const copy = useCopy();
  // The server may be of a later version than the app on a phone.
  const known = sources.filter(({ kind }) => kind in PLACES);
  return (
    <Card style={styles.answer}>
      <Text selectable variant="bodyLarge">
        {answer}
      </Text>
      <View style={styles.foot}>
        <View style={styles.fill}>
          {known.length > 0 && (
            <Text variant="labelMedium" tone="grey" style={styles.heading}>
              {t('assistant.sources', { count: known.length })}
            </Text>
          )}
          {known.map((source) => (
            <Source key={source.id ?? source.kind} source={source} />
          ))}
        </View>
        <IconButton icon="content-copy" label={t('assistant.copy')} onPress={() => copy(answer)} />
      </View>
    </Card>
  );
}

export function Exchange({ exchange: { id, prompt, answer, sources, proposedAction } }) {
  const t = useT();
  return (
    <>
      <Prompt text={prompt} />
      {answer === null && <Notice message={t('assistant.withheld')} />}
      {Boolean(answer) && <Answer answer={answer} sources={sources} />}
      {proposedAction && <ProposalCard id={id} proposal={proposedAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.lg,
  },
  answer: { gap: 0, paddingBottom: SPACE.xs },
  foot: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -SPACE.sm },
  heading: { paddingTop: 12 },
  source: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
