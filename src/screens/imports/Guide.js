import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ExportDialog } from '../../components/ExportDialog.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useT } from '../../hooks/useT.js';

export function Guide({ kind }) {
  const t = useT();
  const [saving, setSaving] = useState(false);
  return (
    <>
      <Card title={t('imports.prepare')}>
        <Row
          flush
          icon="table-check"
          tone="blue"
          title={t('imports.required')}
          lines={[t(`imports.needs.${kind}`)]}
        />
        <Row
          flush
          icon="table-plus"
          tone="blue"
          title={t('imports.optional')}
          lines={[t(`imports.takes.${kind}`)]}
        />
        <Row
          flush
          icon="content-duplicate"
          tone="blue"
          title={t('imports.twice')}
          lines={[t(`imports.skips.${kind}`)]}
        />
        <Button
          look="outlined"
          icon="download-outline"
          label={t('imports.template')}
          onPress={() => setSaving(true)}
        />
      </Card>
      <Text variant="bodySmall" tone="grey" centred>
        {t('imports.previewFirst')}
      </Text>
      {saving && (
        <ExportDialog
          name={`${t(`imports.titles.${kind}`)}.csv`}
          title={t('imports.template')}
          label={t('imports.download')}
          message={t('imports.templateMessage')}
          requestFor={(locale) => ({ url: `/${kind}/import/template`, params: { locale } })}
          onClose={() => setSaving(false)}
        />
      )}
    </>
  );
}
