import { workspaceCheck } from '@cadran/common/schemas/auth.js';
import { useDispatch, useSelector } from 'react-redux';
import * as z from 'zod';
import { Card } from '../../components/Card.js';
import { Submit } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Notice } from '../../components/Notice.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { originOf } from '../../services/address.js';
import { chooseWorkspace } from '../../store/signIn.js';
import { EntryPage } from './EntryPage.js';

const serverAddress = (accepts) =>
  z
    .string()
    .refine(originOf, { error: 'invalid.server', abort: true })
    .overwrite(originOf)
    .refine(accepts, 'invalid.insecureServer');

export function WorkspaceScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const { address, changeable, accepts } = usePlatform().server;
  const lastServer = useSelector((state) => state.session.server);
  const form = useForm({
    schema: workspaceCheck.extend({ server: serverAddress(accepts) }),
    defaults: { name: '', server: address ?? lastServer ?? '' },
    submit: (input) => dispatch(chooseWorkspace(input)),
  });

  return (
    <EntryPage title={t('auth.workspaceTitle')}>
      {changeable || accepts(address) ? (
        <Card>
          {changeable && (
            <TextField
              form={form}
              name="server"
              kind="address"
              label={t('auth.server')}
              hint={t('auth.serverHint')}
            />
          )}
          <TextField
            form={form}
            name="name"
            kind="name"
            label={t('auth.workspace')}
            hint={t('auth.workspaceHint')}
            last
          />
          <Submit form={form} label={t('auth.continue')} />
        </Card>
      ) : (
        <Notice tone="red" message={t('invalid.insecureServer')} />
      )}
    </EntryPage>
  );
}
