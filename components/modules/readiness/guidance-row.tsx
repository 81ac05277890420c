import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/list-row';
import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import type { IconGlyph } from '@/components/ui/icon';

interface GuidanceRowProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
}

/** A row that opens `children` in a sheet. */
export function GuidanceRow({ icon, title, children }: GuidanceRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow icon={icon} title={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
        {children}
        <Button label={t('common.close')} variant="outline" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
