import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Icon } from '../../components/Icon.js';
import { ImportButton } from '../../components/ImportButton.js';
import { MenuDialog } from '../../components/MenuDialog.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { showToast } from '../../components/Toasts.js';
import { useList, useSend } from '../../hooks/useData.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { payslipsApi } from '../../store/payslipsApi.js';
import { dotted } from '../../utils/text.js';
import { PeriodPicker, usePeriod } from './PeriodPicker.js';
import { usePayslipWords } from './usePayslipWords.js';

function Publication({ payslip, onReplace }) {
  const t = useT();
  const send = useSend();
  const words = usePayslipWords();
  const [open, setOpen] = useState(null);
  const { id, memberName: name } = payslip;
  const dialog = { title: dotted(name, words.period(payslip)), onClose: () => setOpen(null) };
  const choices = [
    { icon: 'file-replace-outline', label: t('payslips.replace'), onPress: onReplace },
    {
      icon: 'delete-outline',
      tone: 'red',
      label: t('payslips.withdraw'),
      onPress: () => setOpen('withdraw'),
    },
  ];

  return (
    <Card rows>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        lines={[words.published(payslip)]}
        trailing={<Icon name="dots-vertical" />}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && <MenuDialog {...dialog} choices={choices} />}
      {open === 'withdraw' && (
        <ConfirmDialog
          {...dialog}
          message={t('payslips.withdrawWarning', { name })}
          confirmLabel={t('payslips.withdraw')}
          onConfirm={() =>
            send(payslipsApi.withdrawPayslip, { id }).then(() => showToast(t('payslips.withdrawn')))
          }
        />
      )}
    </Card>
  );
}

export function PublishedPayslipsScreen({ navigation }) {
  const t = useT();
  const period = usePeriod();
  const { q, unsearch, searching } = useSearch();
  const [shown, setShown] = useState('published');
  const publishFor = (memberId) =>
    navigation.navigate('NewPayslip', { period, ...(memberId && { memberId }) });
  const add = { label: t('payslips.new'), onPress: () => publishFor() };

  const views = {
    published: {
      list: useList(payslipsApi.publishedPayslips, { period, q }, { skip: shown !== 'published' }),
      renderItem: (payslip) => (
        <Publication
          payslip={payslip}
          onReplace={() =>
            navigation.navigate('ReplacePayslip', { period: payslip.period, memberId: payslip.memberId })
          }
        />
      ),
      empty: {
        icon: 'account-cash-outline',
        title: t('payslips.noneTitle'),
        message: t('payslips.noneMessage'),
        action: add,
      },
    },
    missing: {
      list: useList(payslipsApi.missingPayslips, { period, q }, { skip: shown !== 'missing', afresh: true }),
      renderItem: ({ id, name, department }) => (
        <Card rows>
          <Row
            leading={<Avatar name={name} />}
            title={name}
            lines={[department]}
            trailing={<Icon name="plus" tone="blue" />}
            onPress={() => publishFor(id)}
          />
        </Card>
      ),
      empty: { icon: 'check-circle-outline', title: t('payslips.noneMissing') },
    },
  };

  return (
    <ListPage
      {...views[shown]}
      add={add}
      aside={<ImportButton kind="payslips" to="ImportPayslips" params={{ period }} />}
      title={t('payslips.published')}
      filtered={q}
      unfilter={unsearch}
      header={
        <>
          <PeriodPicker value={period} onChange={(chosen) => navigation.setParams({ period: chosen })} />
          <SearchField label={t('common.searchPeople')} {...searching} />
          <Chips
            label={t('payslips.title')}
            options={[
              { value: 'published', label: t('payslips.done') },
              { value: 'missing', label: t('payslips.missing') },
            ]}
            value={shown}
            onChange={setShown}
          />
        </>
      }
    />
  );
}
