import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FinishReason } from '../lib/walks/recorder';
import type { GraphName } from '../models/records/graphs';
import type { HealthRecord } from '../models/records/healthRecord';

export type TabParams = {
  Home: undefined;
  Records: { graphName?: GraphName; month?: string } | undefined;
  Ranking: undefined;
  Points: undefined;
  More: undefined;
};

export type RootParams = {
  Welcome: undefined;
  Register: undefined;
  SignedOut: undefined;
  EnterTransferCode: undefined;

  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  UnsentChanges: undefined;

  Exchange: undefined;
  Exchanges: undefined;
  ExchangeDetail: { exchangeId: string };

  Events: undefined;
  Event: { eventId: string };
  Checkin: { eventId: string } | undefined;
  MemberCard: undefined;

  /** With listMonth, the screen opens on that month's records instead of the form. */
  HealthEntry: { listMonth: string } | undefined;
  EditHealthRecord: { record: HealthRecord };

  WalkingCourse: undefined;
  MallWalking: undefined;
  WalkHistory: undefined;
  WalkDetail: { walkId: string; finishReason?: FinishReason };

  Notices: undefined;
  Notice: { noticeId: string };

  EditProfile: undefined;
  Appearance: undefined;
  Language: undefined;
  Help: undefined;
  PointsHelp: undefined;
  StepsHelp: undefined;
  Terms: undefined;
  Privacy: undefined;
  IssueTransferCode: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
