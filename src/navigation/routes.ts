import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Records: undefined;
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

  HealthEntry: { recordId: string } | undefined;

  WalkingCourse: undefined;
  MallWalking: undefined;
  WalkHistory: undefined;
  WalkDetail: { walkId: string; finishReason?: 'manual' | 'leftMall' };

  Notices: undefined;
  Notice: { noticeId: string };

  StepsHelp: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
