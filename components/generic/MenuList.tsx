import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChevronDownIcon } from './icons';
import { MenuRow } from './MenuRow';
import type { MenuItem } from './MenuRow';

const PAGE_SIZE = 20;

type Props = { items: MenuItem[]; onClose: () => void };

/** The rows of a dialog, a page at a time. */
export const MenuList = ({ items, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, rowCount).map((item, index) => (
        <MenuRow
          key={index}
          {...item}
          onPress={() => {
            // One batch, so a dialog that the item opens reuses the native modal.
            onClose();
            item.onPress();
          }}
        />
      ))}
      {items.length > rowCount && (
        <MenuRow
          label={t('common.showMore')}
          icon={ChevronDownIcon}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
