import { GradientScreen } from '../components/layout/GradientScreen';
import { QueryFallback } from '../components/QueryState';
import { useProfileQuery } from '../hooks/profileQueries';
import { useServices } from '../hooks/services';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EnterTransferCodeScreen } from '../screens/account/EnterTransferCodeScreen';
import { IssueTransferCodeScreen } from '../screens/account/IssueTransferCodeScreen';
import { RecoveryCodeScreen } from '../screens/account/RecoveryCodeScreen';
import { CheckinScreen } from '../screens/events/CheckinScreen';
import { EventScreen } from '../screens/events/EventScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { MemberCardScreen } from '../screens/events/MemberCardScreen';
import { ExchangeDetailScreen } from '../screens/exchange/ExchangeDetailScreen';
import { ExchangeScreen } from '../screens/exchange/ExchangeScreen';
import { ExchangesScreen } from '../screens/exchange/ExchangesScreen';
import { UnsentChangesScreen } from '../screens/home/UnsentChangesScreen';
import { AppearanceScreen } from '../screens/more/AppearanceScreen';
import { EditProfileScreen } from '../screens/more/EditProfileScreen';
import { HelpScreen } from '../screens/more/HelpScreen';
import { LanguageScreen } from '../screens/more/LanguageScreen';
import { PointsHelpScreen } from '../screens/more/PointsHelpScreen';
import { PrivacyScreen } from '../screens/more/PrivacyScreen';
import { StepsHelpScreen } from '../screens/more/StepsHelpScreen';
import { TermsScreen } from '../screens/more/TermsScreen';
import { NoticeScreen } from '../screens/notices/NoticeScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { EditRecordScreen } from '../screens/records/EditRecordScreen';
import { HealthEntryScreen } from '../screens/records/HealthEntryScreen';
import { MallWalkingScreen } from '../screens/walks/MallWalkingScreen';
import { WalkDetailScreen } from '../screens/walks/WalkDetailScreen';
import { WalkHistoryScreen } from '../screens/walks/WalkHistoryScreen';
import { WalkingCourseScreen } from '../screens/walks/WalkingCourseScreen';
import { Stack, stackOptions } from './Stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in resident. */
export function ResidentNavigator() {
  const { hasSeenPermissions } = useServices().preferences.getState();
  const profileQuery = useProfileQuery();
  if (!profileQuery.data) {
    return (
      <GradientScreen>
        <QueryFallback query={profileQuery} />
      </GradientScreen>
    );
  }
  return (
    <Stack.Navigator
      initialRouteName={hasSeenPermissions ? 'Tabs' : 'Permissions'}
      screenOptions={stackOptions}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="Checkin" component={CheckinScreen} />
      <Stack.Screen name="MemberCard" component={MemberCardScreen} />
      <Stack.Screen name="Notices" component={NoticesScreen} />
      <Stack.Screen name="Notice" component={NoticeScreen} />
      <Stack.Screen name="WalkingCourse" component={WalkingCourseScreen} />
      <Stack.Screen name="MallWalking" component={MallWalkingScreen} />
      <Stack.Screen name="WalkHistory" component={WalkHistoryScreen} />
      <Stack.Screen name="WalkDetail" component={WalkDetailScreen} />
      <Stack.Screen name="Exchange" component={ExchangeScreen} />
      <Stack.Screen name="Exchanges" component={ExchangesScreen} />
      <Stack.Screen name="ExchangeDetail" component={ExchangeDetailScreen} />
      <Stack.Screen name="HealthEntry" component={HealthEntryScreen} />
      <Stack.Screen name="EditHealthRecord" component={EditRecordScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="PointsHelp" component={PointsHelpScreen} />
      <Stack.Screen name="StepsHelp" component={StepsHelpScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="IssueTransferCode" component={IssueTransferCodeScreen} />
      <Stack.Screen name="EnterTransferCode" component={EnterTransferCodeScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
