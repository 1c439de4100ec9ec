import { View } from 'react-native';

import { AppText } from '../../components/AppText';

interface FactRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function FactRow({ label, value, isTotal = false }: FactRowProps) {
  const weight = isTotal ? 'medium' : 'regular';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap justify-between gap-x-3 py-3"
    >
      <AppText weight={weight}>{label}</AppText>
      <AppText weight={weight}>{value}</AppText>
    </View>
  );
}
