import { PROPOSALS } from '@cadran/common/schemas/assistant.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Form } from '../../components/form/Form.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { assistantApi, confirmProposal } from '../../store/assistantApi.js';
import * as projects from '../projects/ProjectFields.js';
import * as tasks from '../tasks/TaskFields.js';
import { TicketFields } from '../tickets/TicketFields.js';

// The fields of each record's own form.
const FORMS = {
  task: { Fields: tasks.TaskFields, valuesOf: tasks.valuesOf, toInput: tasks.toInput },
  project: { Fields: projects.ProjectFields, valuesOf: projects.valuesOf, toInput: projects.toInput },
  ticket: {
    Fields: TicketFields,
    valuesOf: ({ title, description, priority }) => ({ title, description, priority }),
  },
};

/** A proposal as the record that it would be. */
const asRecord = ({ fields, names }) => ({
  ...fields,
  assigneeName: names[fields.assigneeId],
  projectName: names[fields.projectId],
  members: fields.memberIds?.map((id) => ({ id, name: names[id] })),
});

function ProposalForm({ id, proposal }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const { Fields, valuesOf, toInput } = FORMS[proposal.type];
  const record = asRecord(proposal);
  const doubts = Object.values(proposal.doubts).join('\n');
  const form = useForm({
    draft: `proposal ${id}`,
    schema: PROPOSALS[proposal.type].schema,
    defaults: valuesOf(record, useLanguage()),
    toInput,
    submit: (input) => send(confirmProposal, { ...input, id }).then(() => goBack()),
  });
  return (
    <Form form={form} label={t('assistant.confirm')}>
      {Boolean(doubts) && <Notice tone="orange" message={doubts} />}
      <Fields form={form} {...{ [proposal.type]: record }} />
    </Form>
  );
}

export function ProposalScreen({ route }) {
  const t = useT();
  const { id } = route.params;
  return (
    <Page title={t('assistant.editProposal')} query={useData(assistantApi.exchange, { id })}>
      {({ proposedAction: proposal }) =>
        proposal && !proposal.recordId ? (
          <ProposalForm id={id} proposal={proposal} />
        ) : (
          <EmptyState icon="check-circle-outline" title={t('assistant.nothingToConfirm')} />
        )
      }
    </Page>
  );
}
