import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../themes/ThemeProvider';
import { AppText } from './AppText';
import { IconTile, type IconGlyph, type TileTone } from './Icon';

export interface SheetProps {
  isVisible: boolean;
  /** Called for a press outside the sheet and for Android's back button. */
  onClose(): void;
  title: string;
  message?: string;
  icon?: IconGlyph;
  tone?: TileTone;
}

export function Sheet({
  isVisible,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
          <Pressable
            role="button"
            aria-label={t('dismiss')}
            onPress={onClose}
            className="min-h-20 grow"
          />
          <View
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <ScrollView
              contentContainerClassName="gap-3 p-5 pt-6"
              keyboardShouldPersistTaps="handled"
            >
              <View className="mb-2 items-center gap-2">
                {icon && <IconTile glyph={icon} tone={tone} isLarge />}
                <AppText role="heading" variant="title" className="text-center">
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText tone="textMuted" className="text-center">
                    {message}
                  </AppText>
                )}
              </View>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
