import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServiceQuery } from '../app/queries';
import { QueryFallback } from '../app/QueryFallback';
import { Button } from '../generic/Button';
import { Dialog } from '../generic/Dialog';
import { FindRow } from './FindRow';

const PAGE_SIZE = 20;

type Props = {
  /** Oldest first. */
  findIds: string[];
  /** Called after `onClose`. */
  onChoose: (findId: string) => void;
  onClose: () => void;
};

/** A dialog that lists finds, newest first. */
export const FindChooser = ({
  findIds,
  onChoose,
  onClose,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const visibleIds = findIds.slice(-limit).reverse();
  const query = useServiceQuery(
    ['find-choices', ...visibleIds],
    ({ finds }) => finds.listFinds(visibleIds),
    { keepsPreviousData: true },
  );
  // The dialog opens with its rows, so that its buttons do not move.
  return query.isPending ? null : (
    <Dialog
      title={t('counts.finds', { count: findIds.length })}
      onDismiss={onClose}
      footer={
        <Button label={t('common.close')} variant="outline" onPress={onClose} />
      }
    >
      {query.isError && <QueryFallback query={query} />}
      <View>
        {query.data?.map(find => (
          <FindRow
            key={find.id}
            find={find}
            onPress={findId => {
              onClose();
              onChoose(findId);
            }}
            isInDialog
          />
        ))}
      </View>
      {findIds.length > limit && (
        <Button
          label={t('finds.showMore')}
          variant="outline"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Dialog>
  );
};
