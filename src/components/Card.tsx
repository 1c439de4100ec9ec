import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps) {
  return <View className={`rounded-card bg-surface p-4 ${className}`} {...props} />;
}

export function Divider() {
  return <View className="h-[1px] bg-border" />;
}

/** A card of rows with a line between each two. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <View className="rounded-card bg-surface px-4 py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a RowCard. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-card pt-1' : ''} ${isLast ? 'rounded-b-card pb-1' : ''}`}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
