import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import Palette from 'lucide-react-native/icons/palette';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/services';
import { isAllowed } from '../../lib/permissions';
import { ProfileCard } from './ProfileCard';
import { SectionTitle } from './SectionTitle';

// Background location is optional, and the camera is asked for at the first scan.
const recommendedPermissions = ['health', 'motion', 'location', 'notifications'] as const;

function useMissingPermissionCount(): number {
  return useStore(
    useServices().permissions.store,
    statuses =>
      recommendedPermissions.filter(
        name => statuses[name] !== 'unavailable' && !isAllowed(statuses[name]),
      ).length,
  );
}

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const { navigate } = useNavigation();
  const { device, preferences } = useServices();
  const { colorMode, themeColor, language } = useStore(preferences);
  const missingCount = useMissingPermissionCount();
  return (
    <TabScreen title={t('common:tabs.More')}>
      <ProfileCard />
      <RowCard>
        <ListRow icon={Bell} title={t('rows.notices')} onPress={() => navigate('Notices')} />
        <ListRow icon={Gift} title={t('rows.exchanges')} onPress={() => navigate('Exchanges')} />
        <ListRow icon={Route} title={t('rows.walks')} onPress={() => navigate('WalkHistory')} />
      </RowCard>

      <SectionTitle title={t('sections.settings')} />
      <RowCard>
        <ListRow
          icon={ShieldCheck}
          iconTone={missingCount > 0 ? 'warning' : 'primary'}
          title={t('rows.permissions')}
          subtitle={
            missingCount > 0
              ? t('permissions.missing', { count: missingCount })
              : t('permissions.complete')
          }
          onPress={() => navigate('Permissions')}
        />
        <ListRow
          icon={Palette}
          title={t('appearance.title')}
          subtitle={`${t(`appearance.modes.${colorMode}`)} · ${t(`appearance.colors.${themeColor}`)}`}
          onPress={() => navigate('Appearance')}
        />
        <ListRow
          icon={Languages}
          title={t('language.title')}
          subtitle={t(`language.choices.${language}`)}
          onPress={() => navigate('Language')}
        />
      </RowCard>

      <SectionTitle title={t('sections.phone')} />
      <RowCard>
        <ListRow
          icon={Smartphone}
          {...t('rows.issueCode', { returnObjects: true })}
          onPress={() => navigate('IssueTransferCode')}
        />
        <ListRow
          icon={KeyRound}
          {...t('rows.recoveryCode', { returnObjects: true })}
          onPress={() => navigate('RecoveryCode')}
        />
        <ListRow
          icon={LogIn}
          {...t('rows.enterCode', { returnObjects: true })}
          onPress={() => navigate('EnterTransferCode')}
        />
      </RowCard>

      <SectionTitle title={t('sections.about')} />
      <RowCard>
        <ListRow icon={CircleHelp} title={t('help.title')} onPress={() => navigate('Help')} />
        <ListRow icon={FileText} title={t('terms.title')} onPress={() => navigate('Terms')} />
        <ListRow icon={Lock} title={t('privacy.title')} onPress={() => navigate('Privacy')} />
        <ListRow
          icon={Info}
          title={t('rows.version')}
          trailing={<AppText tone="textMuted">{device.appVersion}</AppText>}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('rows.deleteAccount')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowCard>
    </TabScreen>
  );
}
