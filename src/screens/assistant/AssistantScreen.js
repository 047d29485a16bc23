import { LIMITS } from '@cadran/common/limits.js';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Awaiting } from '../../components/Awaiting.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { PageFrame } from '../../components/PageFrame.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { PAGE_WIDTH, SPACE } from '../../constants/themes.js';
import { useList } from '../../hooks/useData.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useResting } from '../../hooks/useResting.js';
import { useT } from '../../hooks/useT.js';
import { askAssistant, assistantApi, cancelQuestion, questionAnswered } from '../../store/assistantApi.js';
import { describeError } from '../../utils/errors.js';
import { Bar } from '../chat/writing/Bar.js';
import { Exchange, Prompt } from './Exchange.js';
import { PromptBar } from './PromptBar.js';

const EXAMPLES = [
  { icon: 'beach', need: 'leave.read', prompt: 'assistant.examples.leave' },
  { icon: 'calendar-week-outline', need: 'tasks.read', prompt: 'assistant.examples.due' },
  { icon: 'book-open-page-variant-outline', need: 'articles.read', prompt: 'assistant.examples.policy' },
];

function Welcome({ onAsk }) {
  const t = useT();
  const may = useMay();
  const { hasAssistant } = useMe().workspace;
  const examples = EXAMPLES.filter(({ need }) => hasAssistant && may(need));
  return (
    <>
      <EmptyState
        icon="creation-outline"
        title={t('assistant.emptyTitle')}
        message={t('assistant.emptyMessage')}
      />
      {!hasAssistant && (
        <Notice tone="orange" title={t('assistant.unavailable')} message={t('assistant.notSetUp')} />
      )}
      {examples.length > 0 && (
        <Card rows>
          {examples.map(({ icon, prompt }) => (
            <Row
              key={icon}
              icon={icon}
              tone="blue"
              title={t(prompt)}
              onPress={() => onAsk({ prompt: t(prompt) })}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function Failure({ error, onRetry }) {
  const t = useT();
  const isRefusal = error.status >= 400 && error.status < 500;
  return (
    <Notice tone="red" message={isRefusal ? describeError(error, t) : t('assistant.unavailable')}>
      <Button look="outlined" tone="red" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

/** Gives `onLayoutOf(key)`, which brings the start of the `latest` part of the thread into view as it appears. */
function useFollow(latest) {
  const [ref, followed] = [useRef(), useRef()];
  const onLayoutOf =
    (key) =>
    ({ nativeEvent: { layout } }) => {
      if (key !== latest || followed.current === key) return;
      followed.current = key;
      requestAnimationFrame(() => ref.current?.scrollTo({ y: layout.y - SPACE.sm, animated: false }));
    };
  return [ref, onLayoutOf];
}

export function AssistantScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const thread = useList(assistantApi.thread, { limit: LIMITS.shortPage }, { afresh: true });
  const { asked, error, exchange, answeredAt } = useSelector((state) => state.question);
  const isNew =
    exchange && !(thread.data?.asOf > answeredAt) && !thread.items.some(({ id }) => id === exchange.id);
  const exchanges = [...(isNew ? [exchange] : []), ...thread.items].reverse();
  const isThinking = Boolean(asked && !error);
  const resting = useResting(isThinking);
  const waiting = asked && `${asked.id} ${isThinking}`;
  const [scroller, onLayoutOf] = useFollow(waiting ?? exchanges.at(-1)?.id);
  const ask = (question) => dispatch(askAssistant({ id: randomUUID(), ...question }));

  // The reply may be lost, while its answer shows in the thread.
  const answered = asked && thread.items.find(({ id }) => id === asked.id);
  useEffect(() => void (answered && dispatch(questionAnswered(answered))), [dispatch, answered]);

  const aside = exchanges.length > 0 && !isThinking && (
    <DeleteButton
      stays
      icon="broom"
      endpoint={assistantApi.clearThread}
      label={t('assistant.clear')}
      message={t('assistant.clearMessage')}
      confirmLabel={t('common.clear')}
      done={t('assistant.cleared')}
    />
  );
  const opening = thread.data ? <Welcome onAsk={ask} /> : <Awaiting query={thread} />;

  return (
    <PageFrame title={t('assistant.title')} aside={aside} pinned>
      <View style={styles.column}>
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
          <View aria-live="polite" style={styles.thread}>
            {thread.hasMore && (
              <Button look="plain" label={t('assistant.showEarlier')} onPress={thread.loadMore} />
            )}
            {exchanges.length === 0 && !asked && opening}
            {exchanges.map((each) => (
              <View key={each.id} onLayout={onLayoutOf(each.id)} style={styles.exchange}>
                <Exchange exchange={each} />
              </View>
            ))}
            {asked && (
              <View key={waiting} onLayout={onLayoutOf(waiting)} style={styles.exchange}>
                <Prompt text={asked.prompt} />
                {error && <Failure error={error} onRetry={() => ask(asked)} />}
              </View>
            )}
          </View>
        </ScrollView>
        <Bar>
          {isThinking ? (
            <View style={styles.thinking}>
              <ActivityIndicator aria-hidden color={colors.primary} />
              <Text role="status" tone="grey" style={styles.fill}>
                {t('assistant.thinking')}
              </Text>
              <Button
                look="outlined"
                icon="stop"
                label={t('assistant.stop')}
                disabled={resting}
                onPress={() => dispatch(cancelQuestion())}
              />
            </View>
          ) : (
            <PromptBar key={exchange?.id} onAsk={ask} />
          )}
        </Bar>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  thread: { gap: 12, padding: SPACE.md, paddingTop: SPACE.sm },
  exchange: { gap: 12 },
  thinking: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
  fill: { flex: 1 },
});
