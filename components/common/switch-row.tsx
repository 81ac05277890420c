import { Switch, type SwitchProps } from '@/components/ui/switch';

import { RowContent, type RowContentProps, rowStyles } from './row-content';

type SwitchRowProps = Pick<RowContentProps, 'icon' | 'title' | 'subtitle'> &
  Pick<SwitchProps, 'value' | 'onValueChange'>;

export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps) {
  return (
    <Switch
      label={content.title}
      accessibilityHint={content.subtitle}
      value={value}
      onValueChange={onValueChange}
      style={rowStyles.row}
    >
      <RowContent {...content} />
    </Switch>
  );
}
