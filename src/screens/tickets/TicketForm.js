import { ticketCreate } from '@cadran/common/schemas/tickets.js';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { useData } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { raiseTicket, ticketsApi } from '../../store/ticketsApi.js';
import { AttachmentsField, useDemandUploads } from '../uploads/AttachmentsField.js';
import { TicketFields } from './TicketFields.js';

const DRAFT = 'new ticket';

export function NewTicketScreen({ navigation }) {
  const t = useT();
  const dispatch = useDispatch();
  const demandUploads = useDemandUploads();
  const form = useForm({
    draft: DRAFT,
    schema: ticketCreate,
    defaults: { title: '', description: '', priority: 'medium', attachmentIds: [] },
    async submit(input, { id }) {
      demandUploads(input.attachmentIds);
      await dispatch(raiseTicket(id, input));
      navigation.popTo('Tickets');
    },
  });

  return (
    <Page title={t('tickets.new')}>
      <Form form={form} label={t('tickets.raise')}>
        <TicketFields form={form} autoFocus />
        <Card>
          <AttachmentsField form={form} name="attachmentIds" group={DRAFT} label={t('tickets.attachments')} />
        </Card>
        <Text variant="bodySmall" tone="grey" centred>
          {t('tickets.audience')}
        </Text>
      </Form>
    </Page>
  );
}

function EditForm({ ticket: { id, title, description, priority } }) {
  const t = useT();
  const goBack = useGoBack();
  const form = useRecordForm({
    id,
    draft: `ticket ${id}`,
    schema: ticketCreate,
    defaults: { title, description, priority },
    endpoint: ticketsApi.changeTicket,
    onSaved: () => goBack(t('tickets.saved')),
  });
  return (
    <Form form={form}>
      <TicketFields form={form} />
    </Form>
  );
}

export function EditTicketScreen({ route }) {
  const t = useT();
  return (
    <Page title={t('tickets.edit')} query={useData(ticketsApi.ticket, { id: route.params.id })}>
      {(ticket) => (ticket.can.edit ? <EditForm ticket={ticket} /> : <Locked />)}
    </Page>
  );
}
