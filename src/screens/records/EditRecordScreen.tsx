import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layout/StackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { RecordForm } from './RecordForm';

export function EditRecordScreen({ route, navigation }: ScreenProps<'EditHealthRecord'>) {
  const { t } = useTranslation('records');
  return (
    <StackScreen title={t('editTitle')}>
      <RecordForm record={route.params.record} onFinish={() => navigation.goBack()} />
    </StackScreen>
  );
}
