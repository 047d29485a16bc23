import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FootBar } from '../../components/FootBar.js';
import { Notice } from '../../components/Notice.js';
import { CardList, Page } from '../../components/Page.js';
import { PageFrame } from '../../components/PageFrame.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { Guide } from './Guide.js';
import { RowCard, Summary } from './Preview.js';
import { useImport } from './useImport.js';

/**
 * Imports a `kind` of record, and ends on the screen of their `list`, whose params `placeIn(outcome)` gives.
 * Its children head the page. `lastStep` shows once the file is right, and sets the `options` that go with it.
 * `instead` is for those who have no file.
 */
export function ImportPage({ kind, list, placeIn, period, options, lastStep, instead, children }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { file, preview, failure, done, choose, confirm, mayPass, checkAgain } = useImport(
    kind,
    period,
    options,
  );
  const title = t(`imports.titles.${kind}`);
  const counted = (count) => ({ count, number: format.number(count) });

  if (done)
    return (
      <Page title={title}>
        <EmptyState
          icon="check-circle-outline"
          title={t(`imports.done.${kind}`, counted(done.created))}
          message={done.skipped > 0 && t('imports.skipped', counted(done.skipped))}
          action={{ label: t('common.done'), onPress: () => navigation.popTo(list, placeIn?.(done)) }}
        />
      </Page>
    );

  const isReady = preview?.invalid === 0 && preview.created > 0;
  const isChecking = file && !preview && !failure;
  const unlisted = preview ? preview.invalid + preview.created + preview.skipped - preview.rows.length : 0;
  const picking = {
    label: t(file ? 'imports.another' : 'imports.choose'),
    onPress: choose,
    disabled: confirm.busy,
  };

  return (
    <PageFrame title={title}>
      <CardList
        list={{ items: preview?.rows ?? [], refetch: checkAgain }}
        keyExtractor={({ line }) => String(line)}
        renderItem={(row) => <RowCard row={row} columns={preview.columns} />}
        {...(!isChecking && { ListEmptyComponent: null })}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {file && (
              <Card rows>
                <Row
                  icon="file-table-outline"
                  tone="blue"
                  title={file.name}
                  titleLines={2}
                  onPress={confirm.busy ? undefined : choose}
                />
              </Card>
            )}
            {failure && (
              <Notice tone="red" message={failure}>
                {mayPass && (
                  <Button look="outlined" tone="red" label={t('common.retry')} onPress={checkAgain} />
                )}
              </Notice>
            )}
            {preview ? <Summary preview={preview} /> : !isChecking && <Guide kind={kind} />}
            {isReady && lastStep}
            {!file && instead}
          </View>
        }
        ListFooterComponent={
          unlisted > 0 ? (
            <Text tone="grey" centred style={styles.more}>
              {t('imports.more', counted(unlisted))}
            </Text>
          ) : null
        }
      />
      <FootBar>
        <ButtonPair
          secondary={isReady && picking}
          primary={isReady ? { label: t('imports.confirm', counted(preview.created)), ...confirm } : picking}
        />
      </FootBar>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, marginBottom: SPACE.md },
  more: { marginTop: SPACE.md },
});
