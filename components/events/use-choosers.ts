import { compact } from 'es-toolkit/array';
import { invariant } from 'es-toolkit/util';
import { useTranslation } from 'react-i18next';
import type { EventOverview, LandOverview } from '../../models/read-models';
import { useServices } from '../app/app-context';
import { useReportFailure } from '../forms/failure-messages';
import { useShowDialog } from '../generic/DialogProvider';
import { CalendarIcon, MapIcon, PlusIcon } from '../generic/icons';
import type { MenuItem } from '../generic/MenuRow';
import { formatEventSubtitle } from './event-texts';

type LandChoice = {
  title: string;
  excludedLandId?: string;
  onChoose: (land: LandOverview) => void;
  /** Adds a New land row. */
  onCreate?: () => void;
};

type EventChoice = {
  title: string;
  /** The land whose events are listed. A row leads to the other lands. */
  landId: string;
  excludedEventId?: string;
  onChoose: (event: EventOverview, land: LandOverview) => void;
  /** Adds a New event row. */
  onCreate?: (land: LandOverview) => void;
};

type Choosers = {
  chooseLand: (choice: LandChoice) => Promise<void>;
  chooseEvent: (choice: EventChoice) => Promise<void>;
};

/** Dialogs that list lands or events. They report a failed read, and never reject. */
export const useChoosers = (): Choosers => {
  const { t } = useTranslation();
  const services = useServices();
  const showDialog = useShowDialog();
  const reportFailure = useReportFailure();

  const showChooser = async (
    title: string,
    loadContent: () => Promise<{ message: string; items: MenuItem[] }>,
  ): Promise<void> => {
    showDialog({ title, isBusy: true });
    try {
      const content = await loadContent();
      showDialog({ title, dismissLabel: t('common.cancel'), ...content });
    } catch (error) {
      reportFailure(
        { title: t('errors.readTitle'), description: 'list the choices' },
        error,
      );
    }
  };

  const chooseLand: Choosers['chooseLand'] = ({
    title,
    excludedLandId,
    onChoose,
    onCreate,
  }) =>
    showChooser(title, async () => {
      const rows = (await services.lands.listLands())
        .filter(land => land.id !== excludedLandId)
        .map(land => ({
          label: land.name,
          detail: t('counts.events', { count: land.eventCount }),
          icon: MapIcon,
          onPress: () => onChoose(land),
        }));
      return {
        message: t(rows.length > 0 ? 'chooser.lands' : 'chooser.noLands'),
        items: compact([
          onCreate && {
            label: t('chooser.newLand'),
            icon: PlusIcon,
            onPress: onCreate,
          },
          ...rows,
        ]),
      };
    });

  const chooseEvent: Choosers['chooseEvent'] = choice =>
    showChooser(choice.title, async () => {
      const { title, landId, excludedEventId, onChoose, onCreate } = choice;
      const [lands, events] = await Promise.all([
        services.lands.listLands(),
        services.events.listEvents(landId),
      ]);
      const land = lands.find(({ id }) => id === landId);
      invariant(land, `landId must identify a land, received ${landId}`);
      const rows = events
        .filter(event => event.id !== excludedEventId)
        .map(event => ({
          label: event.name,
          detail: formatEventSubtitle(event),
          icon: CalendarIcon,
          onPress: () => onChoose(event, land),
        }));
      return {
        message: t(rows.length > 0 ? 'chooser.events' : 'chooser.noEvents', {
          name: land.name,
        }),
        items: compact([
          onCreate && {
            label: t('events.new'),
            icon: PlusIcon,
            onPress: () => onCreate(land),
          },
          lands.length > 1 && {
            label: t('chooser.otherLand'),
            icon: MapIcon,
            onPress: () =>
              chooseLand({
                title,
                excludedLandId: landId,
                onChoose: ({ id }) => chooseEvent({ ...choice, landId: id }),
              }),
          },
          ...rows,
        ]),
      };
    });

  return { chooseLand, chooseEvent };
};
