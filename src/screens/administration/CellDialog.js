import { inEffect, isChanged, rightsOf, scopesOf, startingCell } from '@cadran/common/permissionChoices.js';
import { permissionUpdate } from '@cadran/common/schemas/workspace.js';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FormDialog } from '../../components/form/Form.js';
import { Labelled } from '../../components/form/Labelled.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { changesIn, useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { administrationApi } from '../../store/administrationApi.js';
import { dotted } from '../../utils/text.js';
import { summaryOf } from './permissionWords.js';

/** Changes what one role sees and does in one module. */
export function CellDialog({ cell, onClose }) {
  const t = useT();
  const send = useSend();
  const { role, module } = cell;
  const form = useForm({
    schema: permissionUpdate,
    defaults: inEffect(cell),
    editing: true,
    // Only what changed is sent, so a right that another administrator has just taken away stays so.
    async submit(input) {
      const changes = changesIn(inEffect({ module, ...input }), cell);
      await send(administrationApi.setPermission, { role, module, ...changes });
      showToast(t('permissions.saved'));
      onClose();
    },
  });
  const chosen = { role, module, ...useWatch({ control: form.control }) };
  const rights = rightsOf(module, chosen.scope);
  const start = startingCell(cell);
  const restore = () =>
    Object.entries(inEffect(start)).forEach(([field, value]) => form.setValue(field, value));
  const hints = {
    none: t('permissions.noneHint'),
    own: t(`permissions.modules.${module}.own`),
    team: t('permissions.teamHint'),
    all: t('permissions.allHint'),
  };

  return (
    <FormDialog
      form={form}
      title={dotted(t(`roles.${role}`), t(`permissions.modules.${module}.title`))}
      onClose={onClose}
    >
      <Labelled label={t('permissions.sees')}>
        <View role="radiogroup" aria-label={t('permissions.sees')}>
          {scopesOf(module).map((scope) => (
            <Row
              key={scope}
              role="radio"
              aria-checked={scope === chosen.scope}
              icon={scope === chosen.scope ? 'radiobox-marked' : 'radiobox-blank'}
              tone={scope === chosen.scope ? 'blue' : 'grey'}
              title={t(`permissions.scopes.${scope}`)}
              lines={[hints[scope]]}
              trailing={false}
              onPress={() => form.setValue('scope', scope)}
            />
          ))}
        </View>
      </Labelled>
      {module === 'files' && ['team', 'all'].includes(chosen.scope) && (
        <Notice tone="orange" message={t('permissions.privateFiles')} />
      )}
      {rights.length > 0 && (
        <Labelled label={t('permissions.does')}>
          {rights.map((right) => (
            <SwitchRow
              key={right}
              title={t(`permissions.modules.${module}.${right}`)}
              value={chosen[right]}
              onChange={(value) => form.setValue(right, value)}
            />
          ))}
        </Labelled>
      )}
      {isChanged(chosen) && (
        <Notice message={t('permissions.atFirst', { summary: summaryOf(start, t) })}>
          <Button look="outlined" label={t('permissions.restoreOne')} onPress={restore} />
        </Notice>
      )}
    </FormDialog>
  );
}
