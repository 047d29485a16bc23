import { LIMITS } from '@cadran/common/limits.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Meter } from '../../components/Meter.js';
import { Notice } from '../../components/Notice.js';
import { ListPage, Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { saveCsv } from '../../store/exports.js';
import { AWAITED, everyMember, membersApi } from '../../store/membersApi.js';

const withoutHeadings = (csv) => csv.slice(csv.indexOf('\n') + 1);
const joined = (replies) =>
  replies.map(({ csv }, index) => (index > 0 ? withoutHeadings(csv) : csv)).join('');

/**
 * Asks for a few passwords at a time, and holds them in memory only. After a failure it goes on from the members
 * whose reply never came, so nobody is left with a password that isn't on the list.
 */
function useFirstPasswords(filter) {
  const dispatch = useDispatch();
  const send = useSend();
  const [{ left, replies }, setProgress] = useState({ left: null, replies: [] });
  const give = useAction(async () => {
    let now = { left, replies };
    if (replies.length === 0) {
      const ids = (await dispatch(everyMember(filter))).map(({ id }) => id);
      now = { left: [...new Set([...(left ?? []), ...ids])], replies };
    }
    setProgress(now);
    while (now.left.length > 0) {
      const memberIds = now.left.slice(0, LIMITS.passwordsAtOnce);
      const reply = await send(membersApi.giveFirstPasswords, { memberIds });
      now = { left: now.left.slice(memberIds.length), replies: [...now.replies, reply] };
      setProgress(now);
    }
  });
  return { give, left: left?.length, replies };
}

function AskBeforeLeaving() {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmDialog
        title={t('firstPasswords.leaveTitle')}
        message={t('firstPasswords.leaveMessage')}
        confirmLabel={t('firstPasswords.leave')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

function Given({ give, left, replies }) {
  const t = useT();
  const copy = useCopy();
  const dispatch = useDispatch();
  const items = replies.flatMap((reply) => reply.items);
  const [savedCount, setSavedCount] = useState(0);
  const save = useAction(async () => {
    await dispatch(saveCsv(joined(replies), `${t('firstPasswords.file')}.csv`));
    setSavedCount(items.length);
  });
  return (
    <ListPage
      title={t('firstPasswords.title')}
      list={{ data: items, items, refetch: async () => null }}
      empty={{ icon: 'key-outline', title: t('firstPasswords.nobody'), settled: true }}
      header={
        <>
          <Meter
            label={t('firstPasswords.given', { count: items.length })}
            percent={left > 0 ? Math.floor((100 * items.length) / (items.length + left)) : 100}
            tone={left > 0 ? 'blue' : 'green'}
          />
          <Notice tone="orange" message={t('firstPasswords.once')} />
          {left > 0 && <Button label={t('auth.continue')} {...give} />}
          {!give.busy && <Button icon="download" label={t('firstPasswords.save')} {...save} />}
          {savedCount < items.length && <AskBeforeLeaving />}
        </>
      }
      renderItem={({ name, email, password }) => (
        <Card rows>
          <Row
            title={name}
            lines={[email]}
            button={
              <IconButton
                icon="content-copy"
                label={t('firstPasswords.copy', { name })}
                onPress={() => copy(password)}
              />
            }
          >
            <Text variant="bodyLarge" bold selectable>
              {password}
            </Text>
          </Row>
        </Card>
      )}
    />
  );
}

export function FirstPasswordsScreen() {
  const t = useT();
  const [again, setAgain] = useState(false);
  const passwords = useFirstPasswords(again ? AWAITED : { ...AWAITED, hasPassword: false });
  if (passwords.replies.length > 0) return <Given {...passwords} />;
  return (
    <Page title={t('firstPasswords.title')}>
      <Card>
        <Text>{t('firstPasswords.intro')}</Text>
        <SwitchRow
          title={t('firstPasswords.again')}
          lines={[t('firstPasswords.againHint')]}
          value={again}
          onChange={setAgain}
        />
      </Card>
      {passwords.left === 0 && <Notice message={t('firstPasswords.nobody')} />}
      <Button icon="key-outline" label={t('firstPasswords.create')} {...passwords.give} />
    </Page>
  );
}
