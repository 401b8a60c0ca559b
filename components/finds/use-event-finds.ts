import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Coordinate } from '../../models';
import { MAX_PLACEMENT_METERS_PER_DP } from '../../models/find';
import { useShowDialog } from '../generic/DialogProvider';
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';

type EventFinds = {
  /** A find of any event of the land. */
  selectedFindId: string | null;
  /** The find that has just been created. `selectFind` clears it. */
  savedFindId: string | null;
  selectFind: (findId: string | null) => void;
  /** Opens the Find form, or asks the user to zoom in. */
  addFindAt: (position: Coordinate, metersPerDp: number) => void;
};

/** The Event map's find selection, kept in its route so that other screens can set it. */
export const useEventFinds = (): EventFinds => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const { eventId, findId, savedFindId } =
    useRoute<ScreenProps<'EventMap'>['route']>().params;
  return {
    selectedFindId: findId ?? null,
    savedFindId: savedFindId ?? null,
    selectFind: nextFindId =>
      navigation.setParams({
        findId: nextFindId ?? undefined,
        savedFindId: undefined,
      }),
    addFindAt: (position, metersPerDp) => {
      if (metersPerDp > MAX_PLACEMENT_METERS_PER_DP) {
        showDialog({
          title: t('finds.zoomInTitle'),
          message: t('finds.zoomInMessage'),
        });
      } else {
        navigation.navigate('FindForm', { eventId, position });
      }
    },
  };
};
