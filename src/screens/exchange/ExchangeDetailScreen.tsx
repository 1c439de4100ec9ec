import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { useFormatter } from '../../hooks/clock';
import { useExchangeQuery } from '../../hooks/exchangeQueries';
import type { ScreenProps } from '../../navigation/routes';
import { FactRow } from './FactRow';
import { GiftCodeCard } from './GiftCodeCard';
import { StatusCard } from './StatusCard';

function NoteCard({ title, text }: { title: string; text: string | undefined }) {
  return text ? (
    <Card className="gap-2">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  ) : null;
}

function ExchangeDetail({ exchange }: { exchange: Schemas['ExchangeDetail'] }) {
  const { t } = useTranslation(['exchange', 'common']);
  const { localize, formatInstant } = useFormatter();
  const { option, giftCodes, status, resolvedAt } = exchange;
  const codeName = t(`code.name.${option.kind}`);
  return (
    <>
      <StatusCard exchange={exchange} />
      {giftCodes.map((giftCode, index) => (
        <GiftCodeCard
          key={giftCode.code}
          giftCode={giftCode}
          title={giftCodes.length > 1 ? `${codeName} ${index + 1}/${giftCodes.length}` : codeName}
        />
      ))}
      {status === 'rejected' ? (
        <NoteCard title={t('reason')} text={exchange.rejectionReason} />
      ) : (
        <NoteCard title={t('howToUse')} text={localize(option.instructions)} />
      )}
      <RowCard>
        <FactRow
          label={t(status === 'rejected' ? 'pointsReturned' : 'pointsUsed')}
          value={t('common:points', { count: exchange.points })}
        />
        <FactRow label={t('requestedOn')} value={formatInstant(exchange.createdAt, 'full')} />
        {resolvedAt !== undefined && (
          <FactRow
            label={t(status === 'rejected' ? 'returnedOn' : 'issuedOn')}
            value={formatInstant(resolvedAt, 'full')}
          />
        )}
      </RowCard>
    </>
  );
}

export function ExchangeDetailScreen({ route }: ScreenProps<'ExchangeDetail'>) {
  const { t } = useTranslation('exchange');
  const query = useExchangeQuery(route.params.exchangeId);
  return (
    <StackScreen title={t('detailTitle')} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {query.data ? <ExchangeDetail exchange={query.data} /> : <QueryFallback query={query} />}
    </StackScreen>
  );
}
