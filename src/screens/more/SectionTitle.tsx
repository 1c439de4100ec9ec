import { AppText } from '../../components/AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="heading" className="px-3 pt-2">
      {title}
    </AppText>
  );
}
