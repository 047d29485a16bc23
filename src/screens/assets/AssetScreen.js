import { dateIn } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { StatusBadge } from '../../components/Badge.js';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Detail } from '../../components/Detail.js';
import { Folded } from '../../components/Folded.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { assetsApi } from '../../store/assetsApi.js';
import { isDenial } from '../../store/saved.js';
import { useSeen } from '../notifications/useSeen.js';
import { Assigning, Retiring } from './AssetActions.js';

function History({ loans }) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  const day = (instant) => dateIn(instant, timeZone);
  const spanOf = ({ assignedAt, returnedAt }) =>
    returnedAt
      ? format.dates(day(assignedAt), day(returnedAt))
      : t('assets.since', { date: format.date(day(assignedAt)) });
  return (
    <Card rows title={t('assets.history')}>
      {loans.map((loan, index) => (
        <Row
          key={index}
          leading={<Avatar name={loan.memberName} />}
          title={loan.memberName}
          lines={[spanOf(loan)]}
        />
      ))}
    </Card>
  );
}

export function AssetScreen({ navigation, route }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const { id } = route.params;
  const query = useData(assetsApi.asset, { id });
  const edit = () => navigation.navigate('EditAsset', { id });
  useSeen(id);

  async function change(changes) {
    await send(assetsApi.changeAsset, { id, ...changes });
    // The stock is outside the scope of someone who manages only their team's.
    if (isDenial((await query.refetch()).error)) goBack();
  }

  return (
    <Page
      title={t('assets.single')}
      query={query}
      aside={
        query.data?.can.edit && (
          <IconButton icon="pencil-outline" tone="blue" label={t('assets.edit')} onPress={edit} />
        )
      }
    >
      {(asset) => (
        <>
          <Card>
            <View style={styles.line}>
              <StatusBadge of="asset" status={asset.status} />
            </View>
            <Text selectable variant="titleLarge" bold>
              {asset.name}
            </Text>
            {Boolean(asset.notes) && <Folded text={asset.notes} />}
            <View>
              {Boolean(asset.serial) && (
                <Detail icon="barcode" label={t('assets.serial')} value={asset.serial} />
              )}
              {asset.holderName && (
                <Detail icon="account-outline" label={t('assets.holder')} value={asset.holderName} />
              )}
            </View>
            {asset.can.edit && <Assigning asset={asset} change={change} />}
          </Card>
          {asset.history.length > 0 && <History loans={asset.history} />}
          {asset.can.edit && (
            <View>
              {asset.status !== 'retired' && <Retiring change={change} />}
              <DeleteButton
                id={id}
                endpoint={assetsApi.deleteAsset}
                label={t('assets.delete')}
                message={t('assets.deleteMessage')}
                done={t('assets.deleted')}
              />
            </View>
          )}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row' } });
