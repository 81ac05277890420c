import { Text, type TextProps } from '@/components/ui/text';

export function SectionHeading(props: Pick<TextProps, 'children' | 'style'>) {
  return <Text role="heading" variant="smallBold" color="secondaryText" {...props} />;
}
