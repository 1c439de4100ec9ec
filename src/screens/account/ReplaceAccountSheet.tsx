import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { usePointsQuery } from '../../hooks/pointQueries';
import { useProfile } from '../../hooks/profileQueries';

/** Shows which account leaves this phone when a signed-in resident enters a code. */
export function ReplaceAccountSheet(props: { onConfirm(): void; onClose(): void }) {
  const { t } = useTranslation(['account', 'common']);
  const { nickname } = useProfile();
  const balance = usePointsQuery().data?.balance;
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      icon={TriangleAlert}
      {...t('enter.replacement', { returnObjects: true })}
      {...props}
    >
      <ListRow
        icon={UserRound}
        title={nickname}
        subtitle={balance === undefined ? undefined : t('common:points', { count: balance })}
      />
    </ConfirmSheet>
  );
}
