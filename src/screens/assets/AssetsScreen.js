import { dateIn } from '@cadran/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Facts } from '../../components/Facts.js';
import { Filters } from '../../components/Filters.js';
import { ImportButton } from '../../components/ImportButton.js';
import { LinkRow } from '../../components/LinkRow.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { optionsOf } from '../../constants/statuses.js';
import { useList } from '../../hooks/useData.js';
import { useFilters } from '../../hooks/useFilters.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { assetsApi } from '../../store/assetsApi.js';
import { directoryApi } from '../../store/directoryApi.js';
import { useSeen } from '../notifications/useSeen.js';

function AssetCard({ asset: { id, name, serial, status, holderName, assignedAt }, mine }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { timeZone } = useMe().workspace;
  const date = mine && format.date(dateIn(assignedAt, timeZone));
  const facts = [
    serial && { icon: 'barcode', text: serial },
    !mine && holderName && { icon: 'account-outline', text: holderName },
    date && { icon: 'calendar-outline', text: t('assets.since', { date }) },
  ];
  return (
    <Card rows>
      <Row
        title={name}
        titleLines={3}
        trailing={mine ? undefined : <StatusBadge of="asset" status={status} />}
        onPress={() => navigation.navigate('Asset', { id })}
      >
        <Facts facts={facts} />
      </Row>
    </Card>
  );
}

export function MyAssetsScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  useSeen(me.id);
  return (
    <ListPage
      title={t('assets.mine')}
      list={useList(assetsApi.assets, { assignedTo: me.id })}
      renderItem={(asset) => <AssetCard mine asset={asset} />}
      empty={{
        icon: 'laptop',
        title: t('assets.noneMineTitle'),
        message: t('assets.noneMineMessage'),
        action: may('tickets.edit') && {
          label: t('assets.askFor'),
          onPress: () => navigation.navigate('NewTicket'),
        },
      }}
      header={
        may('assets.oversee') ? (
          <Card rows>
            <LinkRow to="TeamAssets" icon="account-group-outline" title={t('assets.team')} />
          </Card>
        ) : undefined
      }
    />
  );
}

export function AssetsScreen({ navigation, route }) {
  const t = useT();
  const may = useMay();
  const { q, unsearch, searching } = useSearch();
  const people = { endpoint: directoryApi.directory, first: useMe() };
  const { query, unfilter, controls } = useFilters([
    { name: 'status', label: t('tasks.status'), options: optionsOf('asset', t), several: true },
    { name: 'assignedTo', label: t('assets.holder'), source: people },
  ]);
  const add = may('assets.edit') && {
    label: t('assets.new'),
    onPress: () => navigation.navigate('NewAsset'),
  };

  return (
    <ListPage
      add={add}
      aside={add && <ImportButton kind="assets" to="ImportAssets" />}
      title={t(route.name === 'Assets' ? 'assets.title' : 'assets.team')}
      list={useList(assetsApi.assets, { ...query, q })}
      filtered={q || unfilter}
      unfilter={unfilter || unsearch}
      renderItem={(asset) => <AssetCard asset={asset} />}
      empty={{
        icon: 'devices',
        title: t('assets.emptyTitle'),
        message: t('assets.emptyMessage'),
        action: add,
      }}
      header={
        <View>
          <SearchField label={t('assets.search')} {...searching} />
          <Filters {...controls} />
        </View>
      }
    />
  );
}
