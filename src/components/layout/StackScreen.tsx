import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/refreshControl';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface StackFrameProps {
  title: string;
  action?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** An inner screen's header and footer, for a screen that brings its own list. */
export function StackFrame({
  title,
  action,
  footer,
  children,
}: PropsWithChildren<StackFrameProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="mx-3 mb-2.5 mt-2 min-h-16 flex-row items-center gap-1 rounded-card bg-surface p-2">
          {navigation.canGoBack() && (
            <IconButton
              icon={ChevronLeft}
              label={t('back')}
              variant="background"
              onPress={navigation.goBack}
            />
          )}
          <AppText role="heading" variant="compactHeading" className="flex-1 px-2">
            {title}
          </AppText>
          {action}
        </View>
        <View className="flex-1">{children}</View>
        {footer ? <View className="gap-2 px-3 py-2.5">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface StackScreenProps extends StackFrameProps {
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** An inner screen whose cards scroll. */
export function StackScreen({
  onRefresh,
  scrollRef,
  children,
  ...frameProps
}: PropsWithChildren<StackScreenProps>) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <StackFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2.5 px-3 pb-3"
      >
        {children}
      </ScrollView>
    </StackFrame>
  );
}
