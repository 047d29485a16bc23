import { commentUpdate } from '@cadran/common/schemas/comments.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Avatar } from '../../components/Avatar.js';
import { MissingPart } from '../../components/Awaiting.js';
import { Marks } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Folded } from '../../components/Folded.js';
import { Composer } from '../../components/form/Composer.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useList, useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useT } from '../../hooks/useT.js';
import { commentsApi, sendComment, withQueuedComments } from '../../store/comments.js';
import { dotted } from '../../utils/text.js';
import { useAskAssistant } from '../assistant/useAskAssistant.js';

function EditDialog({ comment: { id, body }, endpoints, onClose }) {
  const t = useT();
  const send = useSend();
  const form = useForm({
    draft: `comment ${id}`,
    schema: commentUpdate,
    defaults: { body },
    editing: true,
    submit: (input) => send(endpoints.change, { ...input, id }).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('comments.edit')} onClose={onClose}>
      <TextField form={form} name="body" kind="long" label={t('comments.comment')} />
      <DeleteButton
        id={id}
        endpoint={endpoints.delete}
        label={t('comments.delete')}
        message={t('comments.deleteMessage')}
        done={t('comments.deleted')}
        onDeleted={onClose}
      />
    </FormDialog>
  );
}

function Comment({ comment, onEdit }) {
  const t = useT();
  const format = useFormat();
  const { authorName, body, writtenAt, offline, editedAt, waiting, can } = comment;
  return (
    <View style={styles.comment}>
      <Avatar small name={authorName} />
      <View style={styles.words}>
        <Text bold>{authorName}</Text>
        <Text variant="bodySmall" tone="grey">
          {dotted(
            format.moment(writtenAt),
            offline && t('comments.offline'),
            editedAt && t('comments.edited'),
          )}
        </Text>
        <Folded text={body} />
        <Marks on={{ waiting }} />
      </View>
      {can.edit && <IconButton icon="pencil-outline" label={t('comments.edit')} onPress={onEdit} />}
    </View>
  );
}

/** The comments on a `target`, and a field for another if they are `open`. */
export function Comments({ target, open }) {
  const t = useT();
  const me = useMe();
  const dispatch = useDispatch();
  const ask = useAskAssistant();
  const [editing, setEditing] = useState(null);
  const endpoints = commentsApi[target.module];
  const list = useList(endpoints.list, { id: target.id, newestFirst: true });
  const known = { comments: [...list.items].reverse(), asOf: list.data?.asOf ?? 0 };
  const comments = withQueuedComments(
    known,
    target,
    useOutbox(({ kind }) => kind === 'comment'),
    me,
  );

  const kind = target.module === 'tasks' ? 'task' : 'ticket';
  const summarise = ask && (
    <Button
      look="plain"
      icon="creation-outline"
      label={t('assistant.summarise')}
      onPress={() => ask({ prompt: t(`assistant.summaries.${kind}`), [`${kind}Id`]: target.id })}
    />
  );

  return (
    <Card title={t('comments.title')} aside={summarise}>
      <MissingPart query={list} message={t('comments.notLoaded')} />
      {list.data && comments.length === 0 && <Text tone="grey">{t('comments.none')}</Text>}
      {list.hasMore && <Button look="plain" label={t('comments.showEarlier')} onPress={list.loadMore} />}
      {comments.map((comment) => (
        <Comment key={comment.id} comment={comment} onEdit={() => setEditing(comment)} />
      ))}
      {open && (
        <Composer
          draft={`comment on ${target.id}`}
          schema={commentUpdate.shape.body}
          kind="long"
          label={t('comments.write')}
          button={{ icon: 'send', label: t('comments.send') }}
          send={(body, id) => dispatch(sendComment(id, target, body))}
        />
      )}
      {editing && <EditDialog endpoints={endpoints} comment={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: SPACE.sm, marginRight: -SPACE.sm },
  words: { flex: 1, gap: 2 },
});
