import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/announcement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function getControlClassName(error: string | undefined, isFocused = false): string {
  const idleBorder = isFocused ? 'border-primary' : 'border-border';
  return `min-h-14 flex-row items-center gap-2 rounded-control border-2 bg-background px-3 ${error ? 'border-danger' : idleBorder}`;
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon glyph={CircleAlert} color="danger" size={18} />
      <AppText tone="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

/** A label above a control, with its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1.5">
      <AppText weight="medium">{label}</AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
