import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/row-group';
import { SectionHeading } from '@/components/common/section-heading';

/** Rows under a heading. Renders nothing when there are no rows. */
export function RowSection({ title, children }: PropsWithChildren<{ title: string }>) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
