import { AUDIT_KINDS } from '@cadran/common/audit.js';
import { addDays, monthOf } from '@cadran/common/time.js';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { Filters } from '../../components/Filters.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { administrationApi } from '../../store/administrationApi.js';
import { membersApi } from '../../store/membersApi.js';
import { queryOf } from '../../utils/filters.js';
import { describeEvent } from './auditWords.js';
import { SUBJECT_ICONS } from './icons.js';

const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

const AUDIT_PERIODS = {
  today: (today) => ({ from: today }),
  week: (today) => ({ from: addDays(today, -6) }),
  month: monthOf,
  lastMonth: (today) => monthOf(addDays(monthOf(today).from, -1)),
  year: (today) => wholeYear(today.slice(0, 4)),
  lastYear: (today) => wholeYear(today.slice(0, 4) - 1),
};

const UNFILTERED = { kind: [], actorId: [], memberId: [], period: [] };

const kindOf = ({ action }) => Object.keys(AUDIT_KINDS).find((kind) => AUDIT_KINDS[kind].includes(action));

function EventCard({ event }) {
  const format = useFormat();
  const { sentence, lines } = describeEvent(event, { t: useT(), format, language: useLanguage() });
  return (
    <Card rows>
      <Row icon={SUBJECT_ICONS[kindOf(event)] ?? 'history'} tone="blue" title={sentence} lines={lines}>
        <Text variant="bodySmall" tone="grey">
          {format.moment(event.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

export function AuditScreen() {
  const t = useT();
  const today = useToday();
  const [view, setView] = useState(UNFILTERED);
  const { period, ...query } = queryOf(view);
  const list = useList(
    administrationApi.audit,
    { ...query, ...AUDIT_PERIODS[period]?.(today) },
    { afresh: true },
  );
  const source = { endpoint: membersApi.members };
  const filters = [
    {
      name: 'kind',
      label: t('audit.kind'),
      several: true,
      options: Object.keys(AUDIT_KINDS).map((value) => ({ value, label: t(`audit.kinds.${value}`) })),
    },
    { name: 'actorId', label: t('audit.actor'), source },
    { name: 'memberId', label: t('audit.member'), source },
    {
      name: 'period',
      label: t('audit.period'),
      options: Object.keys(AUDIT_PERIODS).map((value) => ({ value, label: t(`audit.periods.${value}`) })),
    },
  ];

  return (
    <ListPage
      title={t('audit.title')}
      list={list}
      filtered={Object.values(view).some((chosen) => chosen.length > 0)}
      unfilter={{ label: t('audit.showAll'), onPress: () => setView(UNFILTERED) }}
      header={
        <Filters filters={filters} view={view} onChange={(change) => setView({ ...view, ...change })} />
      }
      renderItem={(event) => <EventCard event={event} />}
      empty={{
        icon: 'history',
        title: t('audit.emptyTitle'),
        message: t('audit.emptyMessage'),
      }}
    />
  );
}
